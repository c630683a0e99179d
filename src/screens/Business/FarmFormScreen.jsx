import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import {
  useCreateFarmMutation,
  useUpdateFarmMutation,
} from '../../api/farmsApi';
import { EditorScreen } from '../../components/EditorScreen';
import { EMPTY_FARM, FarmFields, farmSchema } from './FarmFields';

/** Route params: `{ farm }` to edit it, or none to add one. */
export function FarmFormScreen({ route }) {
  const farm = route.params?.farm;
  const form = useForm({
    resolver: valibotResolver(farmSchema),
    defaultValues: farm ?? EMPTY_FARM,
  });
  const createMutation = useCreateFarmMutation();
  const updateMutation = useUpdateFarmMutation();

  const editorProps = farm
    ? {
        title: 'Edit farm or site',
        mutation: updateMutation,
        buildArgument: values => ({ farmId: farm.id, ...values }),
      }
    : { title: 'Add farm or site', mutation: createMutation };

  return (
    <EditorScreen
      form={form}
      lastFieldName="species"
      successMessage="Farm or site saved"
      {...editorProps}
    >
      <FarmFields form={form} />
    </EditorScreen>
  );
}
