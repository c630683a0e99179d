import Plus from 'lucide-react-native/icons/plus';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FieldError } from '../../components/FieldError';
import { FieldLabel } from '../../components/FieldLabel';
import { FormField } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../context/ThemeContext';
import { toggleValue } from '../../utils/selection';
import { newTermSchema } from './analysisSchema';

/**
 * Selects from the lab's `knownTerms`, or adds the term typed into the field `newName`.
 * The selection is multiple when the value of the field `name` is an array.
 */
export function TermField({
  name,
  label,
  newName,
  newLabel,
  knownTerms,
  formatTerm,
}) {
  const { tw } = useTheme();
  const form = useFormContext();
  const { field, fieldState } = useController({ name });
  const isMultiple = Array.isArray(field.value);
  const selectedTerms = [field.value].flat().filter(Boolean);
  const terms = [...new Set([...knownTerms, ...selectedTerms])].sort();

  function selectTerm(term) {
    field.onChange(isMultiple ? toggleValue(field.value, term) : term);
    if (!isMultiple) {
      form.setValue(newName, '');
    }
  }

  async function addTerm() {
    if (!(await form.trigger(newName))) {
      return;
    }
    const term = v.parse(newTermSchema, form.getValues(newName));
    if (term && !selectedTerms.includes(term)) {
      selectTerm(term);
    }
    form.setValue(newName, '');
  }

  return (
    <View role="group" aria-label={label} style={tw`gap-2`}>
      <FieldLabel>{label}</FieldLabel>
      <ChipRow isWrapping>
        {terms.map(term => (
          <Chip
            key={term}
            label={formatTerm(term)}
            isSelected={selectedTerms.includes(term)}
            onPress={() => selectTerm(term)}
          />
        ))}
      </ChipRow>
      <FormField
        name={newName}
        label={newLabel}
        placeholder={newLabel}
        isLabelHidden
        enterKeyHint="done"
        onSubmitEditing={addTerm}
        trailing={
          <IconButton
            icon={Plus}
            label={`Add ${newLabel.toLowerCase()}`}
            tone="primary"
            size={48}
            style={tw`-mr-3`}
            onPress={addTerm}
          />
        }
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
