import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTheme } from '../context/ThemeContext';
import { useFarmPicker } from '../hooks/useFarmPicker';
import { isScopeFiltered } from '../store/farmScopeSlice';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PickerSheet } from './PickerSheet';
import { Touchable } from './Touchable';

/** Shows and changes the `[scope, onChange]` that `useFarmFilter` returns. */
export function FarmFilterButton({ scope, onChange, style }) {
  const { tw } = useTheme();
  const { label, openPicker, sheetProps } = useFarmPicker(scope, onChange);
  const isFiltered = isScopeFiltered(scope);
  const tone = isFiltered ? 'primary' : 'ink';

  return (
    <>
      <Touchable
        aria-label={`Filter by farm: ${label}`}
        onPress={openPicker}
        style={[
          tw.style(
            'min-h-11 flex-row items-center gap-2 rounded-xl px-3',
            isFiltered ? 'bg-primary-tint' : 'bg-background',
          ),
          style,
        ]}
      >
        <AppText
          weight="medium"
          tone={tone}
          numberOfLines={1}
          style={tw`shrink grow`}
        >
          {label}
        </AppText>
        <Icon icon={ChevronDown} tone={tone} size={18} />
      </Touchable>
      <PickerSheet {...sheetProps} />
    </>
  );
}
