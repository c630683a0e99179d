import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { formatSpecies, SPECIES } from '../utils/labels';
import { toggleValue } from '../utils/selection';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { SpeciesIcon } from './SpeciesIcon';
import { Touchable } from './Touchable';

const OPTION_MIN_WIDTH = 96;

/**
 * @param {object} props
 * @param {string|string[]|null} props.value An array when `isMultiple` is set.
 * @param {(value: string|string[]) => void} props.onChange
 * @param {string[]} [props.options] Defaults to every species.
 * @param {boolean} [props.isMultiple]
 * @param {string} [props.label]
 * @param {string} [props.error]
 */
export function SpeciesSelector({
  value,
  onChange,
  options = SPECIES,
  isMultiple = false,
  label = 'Species',
  error,
}) {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={tw`gap-1.5`}>
      <FieldLabel>{label}</FieldLabel>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={tw`flex-row flex-wrap gap-2`}
      >
        {options.map(species => {
          const isSelected = isMultiple
            ? value.includes(species)
            : value === species;
          const tone = isSelected ? 'primary' : 'ink';
          return (
            <Touchable
              key={species}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              onPress={() =>
                onChange(isMultiple ? toggleValue(value, species) : species)
              }
              style={tw.style(
                'min-h-12 grow flex-row items-center justify-center gap-1.5 rounded-xl',
                isSelected
                  ? 'border-2 border-primary bg-primary-tint px-1.75'
                  : 'border border-border bg-card px-2',
                { flexBasis: OPTION_MIN_WIDTH * fontScale },
              )}
            >
              <SpeciesIcon species={species} size={22} tone={tone} />
              <AppText weight="semibold" tone={tone}>
                {formatSpecies(species)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
