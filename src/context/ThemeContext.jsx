import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES } from '../theme/themes';

const ThemeContext = createContext(THEMES.light);

/** @param {{preference?: 'system'|'light'|'dark', children: import('react').ReactNode}} props */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'dark' ? THEMES.dark : THEMES.light}>
      {children}
    </ThemeContext>
  );
}

/** @returns {{tw: import('twrnc').TailwindFn, colors: Record<string, string>, isDark: boolean}} */
export function useTheme() {
  return useContext(ThemeContext);
}
