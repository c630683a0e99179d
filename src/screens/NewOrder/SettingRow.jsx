import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { FieldLabel } from '../../components/FieldLabel';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';

/** A row that opens a picker. `children` show the current value. */
export function SettingRow({ label, error, onPress, children }) {
  const { tw } = useTheme();
  return (
    <View style={tw`border-t border-border`}>
      <Touchable
        onPress={onPress}
        style={tw`min-h-12 flex-row items-center gap-2 py-2`}
      >
        <FieldLabel>{label}</FieldLabel>
        <View style={tw`flex-1 flex-row flex-wrap justify-end gap-1.5`}>
          {children || (
            <AppText weight="semibold" tone="primary">
              Choose
            </AppText>
          )}
        </View>
        <Icon icon={ChevronRight} tone="muted" size={18} />
      </Touchable>
      <FieldError message={error} style={tw`pb-2.5`} />
    </View>
  );
}
