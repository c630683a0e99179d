import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';

// The paths of src/assets/logo.svg.
const LOGO_PATHS = [
  'M13 3c-5 10-2 19 9 22l4-6c-8-2-12-7-13-16Z',
  'M51 3c5 10 2 19-9 22l-4-6c8-2 12-7 13-16Z',
  'M19 28C12 26 6 29 3 36c7 3 13 1 17-3Z',
  'M45 28c7-2 13 1 16 8-7 3-13 1-17-3Z',
  'M26 18h12c4.5 0 7.5 3.5 7 8l-3.5 26c-.7 5.2-4.6 9-10 9s-9.3-3.8-10-9L19 26c-.5-4.5 2.5-8 7-8Zm6 9c-3.5 5-5.5 8-5.5 11a5.5 5.5 0 0 0 11 0c0-3-2-6-5.5-11Z',
];

/** @param {{size?: number, tone?: string}} props */
export function Logo({ size = 64, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      {LOGO_PATHS.map(path => (
        <Path key={path} d={path} fill={colors[tone]} fillRule="evenodd" />
      ))}
    </Svg>
  );
}
