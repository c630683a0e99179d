import { valibotResolver } from '@hookform/resolvers/valibot';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';
import {
  buildRequiredTextSchema,
  getLengthLimits,
} from '../../api/formSchemas';
import { vSampleCorrection } from '../../api/generated/schemas';
import { useCorrectSampleMutation } from '../../api/receivingApi';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { SpeciesSelector } from '../../components/SpeciesSelector';
import { useToast } from '../../context/ToastContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';

const { entries } = vSampleCorrection;
const correctionSchema = v.object({
  ...entries,
  animalRef: buildRequiredTextSchema(entries.animalRef, 'Enter the animal ID.'),
  reason: buildRequiredTextSchema(
    entries.reason,
    'Say why you are correcting it.',
  ),
});

function CorrectionForm({ sample, orderId, isVisible, onClose }) {
  const { showToast } = useToast();
  const form = useForm({
    resolver: valibotResolver(correctionSchema),
    defaultValues: {
      species: sample.species,
      animalRef: sample.animalRef,
      reason: '',
    },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'species' });
  const isUnchanged =
    field.value === sample.species &&
    form.watch('animalRef').trim() === sample.animalRef;
  const [submitForm, { isLoading }] = useFormSubmit(
    form,
    useCorrectSampleMutation(),
    {
      buildArgument: correction => ({
        orderId,
        sampleId: sample.id,
        correction,
      }),
      onSuccess() {
        onClose();
        showToast({ tone: 'success', message: 'Sample corrected' });
      },
    },
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Correct sample"
      message={`${sample.code}\nA new species recalculates ranges and flags.`}
      footer={
        <Button
          label={isUnchanged ? 'Nothing changed yet' : 'Save correction'}
          isLoading={isLoading}
          isDisabled={isUnchanged}
          onPress={submitForm}
        />
      }
    >
      <FormField
        control={control}
        name="animalRef"
        label="Animal ID"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SpeciesSelector
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormField
        control={control}
        name="reason"
        label="Reason"
        maxLength={getLengthLimits(entries.reason).maxLength}
      />
    </BottomSheet>
  );
}

/**
 * The input survives a failed submission and a dismissal, and resets when the sample changes.
 * @param {object} props
 * @param {{id: string, code: string, species: string, animalRef: string}} props.sample
 * @param {string} props.orderId
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 */
export function CorrectSampleSheet(props) {
  const { id, species, animalRef } = props.sample;
  return <CorrectionForm key={`${id}:${species}:${animalRef}`} {...props} />;
}
