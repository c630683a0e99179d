import { valibotResolver } from '@hookform/resolvers/valibot';
import Mail from 'lucide-react-native/icons/mail';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { buildRequiredTextSchema } from '../../api/formSchemas';
import { vVetInvitation } from '../../api/generated/schemas';
import { useInviteVetMutation } from '../../api/vetLinksApi';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { useToast } from '../../context/ToastContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { AutoShareSwitch } from './AutoShareSwitch';

// The server checks the address's syntax.
const invitationSchema = v.object({
  ...vVetInvitation.entries,
  email: buildRequiredTextSchema(
    vVetInvitation.entries.email,
    'Enter your veterinarian’s e-mail address.',
  ),
});

/** The input survives a failed submission and a dismissal. */
export function InviteSheet({ isVisible, onClose }) {
  const { showToast } = useToast();
  const form = useForm({
    resolver: valibotResolver(invitationSchema),
    defaultValues: { email: '', autoShare: false },
  });
  const { field: autoShareField } = useController({
    control: form.control,
    name: 'autoShare',
  });
  const [submitForm, { isLoading }] = useFormSubmit(
    form,
    useInviteVetMutation(),
    {
      onSuccess() {
        onClose();
        form.reset();
        showToast({ tone: 'success', message: 'Invitation sent' });
      },
      onError(error) {
        const message = error.fields?.[0]?.message ?? error.reason;
        form.setError('email', { type: 'server', message });
        return true;
      },
    },
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Invite your veterinarian"
      message="Once they accept, they can follow your orders and place new ones for you to approve."
      footer={
        <Button
          label="Send invitation"
          isLoading={isLoading}
          onPress={submitForm}
        />
      }
    >
      <FormField
        control={form.control}
        name="email"
        label="Their e-mail address"
        placeholder="name@practice.com"
        icon={Mail}
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <AutoShareSwitch
        value={autoShareField.value}
        onValueChange={autoShareField.onChange}
      />
    </BottomSheet>
  );
}
