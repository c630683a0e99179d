import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useUpdateBusinessMutation } from '../../api/businessesApi';
import { EditorScreen } from '../../components/EditorScreen';
import { BusinessFields, businessSchema } from './BusinessFields';

/** Route params: `{ business }`. */
export function BusinessFormScreen({ route }) {
  const { business } = route.params;
  const form = useForm({
    resolver: valibotResolver(businessSchema),
    defaultValues: business,
  });
  const updateMutation = useUpdateBusinessMutation();

  return (
    <EditorScreen
      title="Edit business"
      form={form}
      lastFieldName="taxId"
      mutation={updateMutation}
      buildArgument={values => ({ businessId: business.id, ...values })}
      successMessage="Business saved"
    >
      <BusinessFields form={form} />
    </EditorScreen>
  );
}
