import * as v from 'valibot';
import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
} from '../../api/formSchemas';
import { vBusinessRequest } from '../../api/generated/schemas';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { useTheme } from '../../context/ThemeContext';

export const businessSchema = v.object({
  name: buildRequiredTextSchema(
    vBusinessRequest.entries.name,
    'Enter the business name.',
  ),
  taxId: buildOptionalTextSchema(vBusinessRequest.entries.taxId),
});

export function BusinessFields({ form }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-4`}>
      <FormField
        control={form.control}
        name="name"
        label="Business name"
        hint="Printed on your reports. Pet owners can use their own name."
        autoComplete="organization"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('taxId')}
      />
      <FormField
        control={form.control}
        name="taxId"
        label="Tax ID (optional)"
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Card>
  );
}
