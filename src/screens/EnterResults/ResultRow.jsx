import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FlagBadge } from '../../components/FlagBadge';
import { useTheme } from '../../context/ThemeContext';
import { joinDetails } from '../../utils/text';
import { DraftError } from './DraftError';
import { ResultInput } from './ResultInput';

// The reference of a choice is one of its options, and would read as the result.
function describeReference({ resultType, referenceText, unit, isRequired }) {
  return joinDetails(
    resultType !== 'choice' && [referenceText, unit].filter(Boolean).join(' '),
    !isRequired && 'Optional',
  );
}

/**
 * @param {object} props
 * @param {object} props.cell An item of `buildCells`.
 * @param {string} [props.label] Defaults to the analyte's name.
 * @param {import('react').ReactNode} [props.badge] Shown after the flag.
 * @param {boolean} [props.isLocked] Keeps the controls visible and ignores input.
 * @param {object} props.inputProps Go to the TextInput of a numeric or text analyte.
 */
export function ResultRow({
  cell,
  label = cell.analyteName,
  badge,
  isEditable,
  isLocked,
  draftStore,
  inputProps,
}) {
  const { tw } = useTheme();
  const { resultType, options, value, notTestedReason, draft } = cell;
  const isNumeric = resultType === 'numeric';
  const hasControls = isEditable && !notTestedReason;
  const reference = describeReference(cell);

  function saveValue(newValue) {
    draftStore.editCell(cell, { value: newValue });
    draftStore.saveCell(cell);
  }

  const input = hasControls && resultType !== 'choice' && (
    <ResultInput
      cell={cell}
      aria-label={label}
      readOnly={isLocked}
      onChangeText={text => draftStore.editCell(cell, { value: text })}
      onBlur={() => draftStore.saveCell(cell)}
      {...inputProps}
    />
  );

  return (
    <View role="group" aria-label={label} style={tw`gap-2 py-3`}>
      <View style={tw`flex-row flex-wrap items-center justify-end gap-2`}>
        <View
          style={tw`shrink grow basis-26 flex-row flex-wrap items-center gap-x-2 gap-y-1`}
        >
          <View style={tw`shrink grow basis-30`}>
            <AppText weight="semibold">{label}</AppText>
            {reference !== '' && (
              <AppText variant="caption" tone="muted">
                {reference}
              </AppText>
            )}
          </View>
          {/* The flag belongs to the saved value, so it is hidden beside a draft. */}
          {!draft && <FlagBadge flag={cell.result?.flag} />}
          {notTestedReason && <Badge label="Not tested" />}
          {badge}
        </View>
        {isNumeric && input}
        {!isEditable && !notTestedReason && resultType !== 'text' && (
          <AppText variant="heading" style={tw`min-w-12 text-right`}>
            {value || '–'}
          </AppText>
        )}
      </View>
      {resultType === 'text' &&
        (isEditable ? input : value !== '' && <AppText>{value}</AppText>)}
      {hasControls && options.length > 0 && (
        <ChipRow isWrapping style={isNumeric && tw`justify-end`}>
          {options.map(option => (
            <Chip
              key={option}
              label={option}
              isSelected={option === value}
              disabled={isLocked}
              style={tw`py-1.5`}
              onPress={() => saveValue(option === value ? null : option)}
            />
          ))}
        </ChipRow>
      )}
      {notTestedReason && (
        <View style={tw`flex-row items-center gap-3`}>
          <AppText tone="muted" style={tw`flex-1`}>
            {notTestedReason}
          </AppText>
          {isEditable && (
            <Button
              label="Enter a value"
              variant="link"
              onPress={() => saveValue(null)}
            />
          )}
        </View>
      )}
      {draft?.error && (
        <DraftError
          cell={cell}
          isEditable={isEditable}
          draftStore={draftStore}
        />
      )}
    </View>
  );
}
