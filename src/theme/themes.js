import { create } from 'twrnc';
import { COLORS } from './colors';

function convertToKebabCase(name) {
  return name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

function buildTheme(scheme) {
  const colors = COLORS[scheme];
  const classColors = Object.fromEntries(
    Object.entries(colors).map(([name, value]) => [
      convertToKebabCase(name),
      value,
    ]),
  );
  const tw = create({
    theme: { colors: { ...classColors, transparent: 'transparent' } },
  });
  return { tw, colors, isDark: scheme === 'dark' };
}

export const THEMES = { light: buildTheme('light'), dark: buildTheme('dark') };
