// The field arrays of an analyte. `name` is the path of the array.
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useWatch } from 'react-hook-form';
import { getLengthLimits } from '../../api/formSchemas';
import { vAnalyteDefinitionInput, vFlag } from '../../api/generated/schemas';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FormField } from '../../components/FormField';
import { useTheme } from '../../context/ThemeContext';
import { formatFlag, formatSpecies } from '../../utils/labels';
import { BoundFields, ChoiceField, FieldGroup, PathError } from './fields';
import { EMPTY_BAND, EMPTY_OPTION } from './formValues';

const FLAG_OPTIONS = vFlag.options.map(value => ({
  value,
  label: formatFlag(value),
}));
const OPTIONAL_FLAG_OPTIONS = [
  { value: null, label: 'No flag' },
  ...FLAG_OPTIONS,
];
const MAX_BAND_COUNT = getLengthLimits(
  vAnalyteDefinitionInput.entries.bands,
).maxLength;
const MAX_OPTION_COUNT = getLengthLimits(
  vAnalyteDefinitionInput.entries.options,
).maxLength;

export function RangeList({ name }) {
  const { fields, append, remove } = useFieldArray({ name });
  const speciesWithoutRange = useWatch({ name: 'species' }).filter(
    species => !fields.some(field => field.species === species),
  );
  return (
    <>
      <AppText variant="caption" tone="muted">
        Low and high count as normal. A species with no range gets no flag.
      </AppText>
      {fields.map((field, index) => (
        <FieldGroup
          key={field.id}
          title={`${formatSpecies(field.species)} range`}
          onRemove={() => remove(index)}
        >
          <BoundFields
            lowName={`${name}.${index}.low`}
            highName={`${name}.${index}.high`}
          />
        </FieldGroup>
      ))}
      {speciesWithoutRange.length > 0 && (
        <ChipRow isWrapping>
          {speciesWithoutRange.map(species => (
            <Chip
              key={species}
              icon={Plus}
              label={`${formatSpecies(species)} range`}
              onPress={() => append({ species, low: '', high: '' })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

export function BandList({ name }) {
  const { fields, append, remove } = useFieldArray({ name });
  return (
    <>
      <AppText variant="caption" tone="muted">
        Bands apply to every species and include their low and high, such as
        negative up to 0.39 and positive from 0.40.
      </AppText>
      {fields.map((field, index) => (
        <FieldGroup
          key={field.id}
          title={`Band ${index + 1}`}
          onRemove={() => remove(index)}
        >
          <BoundFields
            lowName={`${name}.${index}.low`}
            highName={`${name}.${index}.high`}
          />
          <ChoiceField
            name={`${name}.${index}.flag`}
            label="Flag"
            options={FLAG_OPTIONS}
          />
        </FieldGroup>
      ))}
      <PathError name={name} />
      {fields.length < MAX_BAND_COUNT && (
        <Button
          label="Add band"
          icon={Plus}
          variant="secondary"
          size="medium"
          onPress={() => append(EMPTY_BAND)}
        />
      )}
    </>
  );
}

export function OptionList({ name, hint }) {
  const { tw } = useTheme();
  const { fields, append, remove } = useFieldArray({ name });
  return (
    <>
      <AppText variant="caption" tone="muted">
        {hint}
      </AppText>
      {fields.map((field, index) => (
        <FieldGroup
          key={field.id}
          title={`Option ${index + 1}`}
          onRemove={() => remove(index)}
        >
          <FormField
            name={`${name}.${index}.value`}
            label="Word on the report"
          />
          <FormField
            name={`${name}.${index}.aliases`}
            label="Aliases (optional)"
            hint="Other ways to type it, one per line."
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            inputStyle={tw`min-h-18`}
          />
          <ChoiceField
            name={`${name}.${index}.flag`}
            label="Flag"
            options={OPTIONAL_FLAG_OPTIONS}
          />
        </FieldGroup>
      ))}
      <PathError name={name} />
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          label="Add option"
          icon={Plus}
          variant="secondary"
          size="medium"
          onPress={() => append(EMPTY_OPTION)}
        />
      )}
    </>
  );
}
