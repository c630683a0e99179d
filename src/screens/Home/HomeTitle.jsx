import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PickerSheet } from '../../components/PickerSheet';
import { Touchable } from '../../components/Touchable';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { useFarmPicker } from '../../hooks/useFarmPicker';
import { useFarmScope } from '../../hooks/useFarmScope';
import { formatGreeting } from '../../utils/greeting';

function GreetingTitle({ title, icon }) {
  const { tw } = useTheme();
  const { user } = useAuth();
  return (
    <>
      <AppText variant="caption" tone="muted" numberOfLines={1}>
        {formatGreeting(user.displayName)}
      </AppText>
      <View style={tw`flex-row items-center gap-1.5`}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={tw`shrink`}
        >
          {title}
        </AppText>
        {icon && <Icon icon={icon} />}
      </View>
    </>
  );
}

function FarmSwitcher() {
  const { tw } = useTheme();
  const [scope, setScope] = useFarmScope();
  const { label, openPicker, sheetProps } = useFarmPicker(scope, setScope);
  return (
    <>
      <Touchable
        aria-label={`Switch business or farm: ${label}`}
        onPress={openPicker}
        style={tw`min-h-11 justify-center`}
      >
        <GreetingTitle title={label} icon={ChevronDown} />
      </Touchable>
      <PickerSheet {...sheetProps} />
    </>
  );
}

export function HomeTitle({ hasNoFarms }) {
  const { user } = useAuth();
  if (user.role === 'client') {
    return <GreetingTitle title={user.business?.name} />;
  }
  return hasNoFarms ? <GreetingTitle title="Welcome" /> : <FarmSwitcher />;
}
