import { buildRequiredTextSchema } from '../../api/formSchemas';
import { vProfileRequest } from '../../api/generated/schemas';
import { FormField } from '../../components/FormField';

export const displayNameSchema = buildRequiredTextSchema(
  vProfileRequest.entries.displayName,
  'Enter your name.',
);

/** The user's own name, as the field `displayName` of `form`. */
export function DisplayNameField({ form, hint }) {
  return (
    <FormField
      control={form.control}
      name="displayName"
      label="Your name"
      hint={hint}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
