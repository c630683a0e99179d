import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import {
  selectThemePreference,
  themeSelected,
} from '../../store/preferencesSlice';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function ThemeSelector() {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const preference = useSelector(selectThemePreference);
  return (
    <Card
      role="radiogroup"
      aria-label="Theme"
      style={tw`flex-row flex-wrap gap-2 p-2`}
    >
      {THEME_OPTIONS.map(({ value, label, icon }) => {
        const isChecked = value === preference;
        const tone = isChecked ? 'primary' : 'muted';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isChecked}
            onPress={() => dispatch(themeSelected(value))}
            style={tw.style(
              'min-w-[30%] grow items-center gap-1 rounded-xl border-2 px-2 py-2.5',
              isChecked ? 'border-primary bg-primary-tint' : 'border-card',
            )}
          >
            <Icon icon={icon} tone={tone} size={22} />
            <AppText weight="semibold" tone={tone}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}
