import { useController } from 'react-hook-form';
import * as v from 'valibot';
import {
  buildListSchema,
  buildOptionalTextSchema,
  buildRequiredTextSchema,
} from '../../api/formSchemas';
import { vFarmRequest, vSpecies } from '../../api/generated/schemas';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { SpeciesSelector } from '../../components/SpeciesSelector';
import { useTheme } from '../../context/ThemeContext';

export const EMPTY_FARM = { name: '', regCode: '', species: [] };

export const farmSchema = v.object({
  name: buildRequiredTextSchema(
    vFarmRequest.entries.name,
    'Enter the name of the farm or site.',
  ),
  regCode: buildOptionalTextSchema(vFarmRequest.entries.regCode),
  species: buildListSchema(
    vFarmRequest.entries.species,
    vSpecies,
    'Choose at least one species.',
  ),
});

/** @param {{form: import('react-hook-form').UseFormReturn, namePrefix?: string}} props `namePrefix` locates a nested farm, as in 'farm.'. */
export function FarmFields({ form, namePrefix = '' }) {
  const { tw } = useTheme();
  const { control } = form;
  const species = useController({ control, name: `${namePrefix}species` });
  return (
    <Card style={tw`gap-4`}>
      <FormField
        control={control}
        name={`${namePrefix}name`}
        label="Farm or site name"
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(`${namePrefix}regCode`)}
      />
      <FormField
        control={control}
        name={`${namePrefix}regCode`}
        label="Registration code (optional)"
        hint="The official holding or herd number."
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SpeciesSelector
        isMultiple
        label="Species kept here"
        value={species.field.value}
        onChange={species.field.onChange}
        error={species.fieldState.error?.message}
      />
    </Card>
  );
}
