import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useTheme } from '../../context/ThemeContext';
import { formatCount } from '../../utils/text';

/** `onConfirm` receives the selected option of `field`. Other props go to ConfirmSheet. */
export function FillRemainingSheet({
  field,
  sampleCount,
  onConfirm,
  ...sheetProps
}) {
  const { tw } = useTheme();
  const [value, setValue] = useState(field.options[0]);
  return (
    <ConfirmSheet
      isVisible
      title={`Set the remaining to ${value}?`}
      message={`${field.analysisName}: ${field.analyteName}. Values already entered, and tubes that have not arrived, stay as they are.`}
      confirmLabel={`Set ${formatCount(sampleCount, 'sample')} to ${value}`}
      onConfirm={() => onConfirm(value)}
      {...sheetProps}
    >
      {field.options.length > 1 && (
        <ChipRow isWrapping style={tw`my-0`}>
          {field.options.map(option => (
            <Chip
              key={option}
              label={option}
              isSelected={option === value}
              style={tw`py-1.5`}
              onPress={() => setValue(option)}
            />
          ))}
        </ChipRow>
      )}
    </ConfirmSheet>
  );
}
