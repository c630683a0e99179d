import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

/** The caption above a form control. */
export function FieldLabel({ children }) {
  const { tw } = useTheme();
  return (
    <AppText weight="medium" tone="muted" style={tw`text-[14px]`}>
      {children}
    </AppText>
  );
}
