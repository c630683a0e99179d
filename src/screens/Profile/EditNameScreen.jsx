import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useUpdateProfileMutation } from '../../api/meApi';
import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { useAuth } from '../../context/AuthContext';
import { DisplayNameField, displayNameSchema } from './DisplayNameField';

const nameSchema = v.object({ displayName: displayNameSchema });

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
      <Card>
        <DisplayNameField
          form={form}
          hint="Reports that are already published do not change."
        />
      </Card>
    </EditorScreen>
  );
}
