import Svg, { Path } from 'react-native-svg';
import { PAW_PATH, SPECIES_PATHS } from '../assets/speciesPaths';
import { useTheme } from '../context/ThemeContext';

/** @param {{species?: string, size?: number, tone?: string}} props An unknown species is drawn as a paw. */
export function SpeciesIcon({ species, size = 24, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={SPECIES_PATHS[species] ?? PAW_PATH} fill={colors[tone]} />
    </Svg>
  );
}
