import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { buildRequiredTextSchema } from '../../api/formSchemas';
import { vProfileRequest } from '../../api/generated/schemas';
import { useUpdateProfileMutation } from '../../api/meApi';
import { AppText } from '../../components/AppText';
import { EditorScreen } from '../../components/EditorScreen';
import { FormField } from '../../components/FormField';
import { useAuth } from '../../context/AuthContext';

const nameSchema = v.object({
  displayName: buildRequiredTextSchema(
    vProfileRequest.entries.displayName,
    'Enter your name.',
  ),
});

export function EditNameScreen() {
  const { displayName } = useAuth().user;
  const form = useForm({
    resolver: valibotResolver(nameSchema),
    defaultValues: { displayName },
  });
  const updateMutation = useUpdateProfileMutation();

  return (
    <EditorScreen
      title="Edit name"
      form={form}
      lastFieldName="displayName"
      mutation={updateMutation}
      successMessage="Name saved"
    >
      <FormField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <AppText variant="caption" tone="muted">
        Reports that are already published do not change.
      </AppText>
    </EditorScreen>
  );
}
