import { AppText } from '../../components/AppText';
import { useTheme } from '../../context/ThemeContext';
import { getValueTone } from './resultFlags';

/** A number with its unit, or a choice such as "Not detected", which has no unit. */
export function ResultValue({ result, hasUnit = true }) {
  const { tw } = useTheme();
  const isNumber = result.numericValue !== null;
  return (
    <AppText
      variant={isNumber ? 'heading' : 'body'}
      weight={isNumber ? 'bold' : 'semibold'}
      tone={getValueTone(result)}
      style={tw`shrink`}
    >
      {result.value}
      {hasUnit && isNumber && result.unit !== '' && (
        <AppText variant="caption" tone="muted">{` ${result.unit}`}</AppText>
      )}
    </AppText>
  );
}
