import { valibotResolver } from '@hookform/resolvers/valibot';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { buildRequiredTextSchema } from '../../api/formSchemas';
import { vStaffRequest } from '../../api/generated/schemas';
import { useAddStaffMemberMutation } from '../../api/staffApi';
import { EditorScreen } from '../../components/EditorScreen';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';

// The server checks the address's syntax.
const staffSchema = v.object({
  displayName: buildRequiredTextSchema(
    vStaffRequest.entries.displayName,
    'Enter your colleague’s name.',
  ),
  email: buildRequiredTextSchema(
    vStaffRequest.entries.email,
    'Enter your colleague’s e-mail address.',
  ),
});

export function AddStaffScreen() {
  const form = useForm({
    resolver: valibotResolver(staffSchema),
    defaultValues: { displayName: '', email: '' },
  });
  const addMutation = useAddStaffMemberMutation();

  function handleError(error) {
    const isEmailTaken = error.code === 'account_exists';
    if (isEmailTaken) {
      form.setError('email', { type: 'server', message: error.reason });
    }
    return isEmailTaken;
  }

  return (
    <EditorScreen
      title="Add colleague"
      form={form}
      lastFieldName="email"
      mutation={addMutation}
      successMessage="Colleague added"
      onError={handleError}
    >
      <Notice message="Staff see every order and result, so check the address. Your colleague gets an e-mail that explains how to sign in." />
      <FormField
        control={form.control}
        name="displayName"
        label="Their name"
        autoComplete="off"
        autoCapitalize="words"
      />
      <FormField
        control={form.control}
        name="email"
        label="Their e-mail address"
        icon={Mail}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </EditorScreen>
  );
}
