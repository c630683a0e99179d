import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as v from 'valibot';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { Notice } from '../../../components/Notice';
import { useTheme } from '../../../context/ThemeContext';
import { formatCount } from '../../../utils/text';
import {
  buildRangeRefs,
  buildRangeSchema,
  MAX_DIGIT_COUNT,
} from './animalRange';

const DEFAULT_VALUES = { name: '', first: '1', last: '' };

function formatPreview(animalRefs) {
  return animalRefs.length > 2
    ? `${animalRefs[0]} to ${animalRefs[animalRefs.length - 1]}`
    : animalRefs.join(', ');
}

/**
 * The typed values survive a dismissal. The caller closes the sheet in `onAdd`.
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {(animals: { animalRef: string, isLot: true }[]) => void} props.onAdd
 * @param {() => void} props.onClose
 * @param {number} props.remainingCount The number of samples that the order can still take.
 */
export function AnimalRangeSheet({
  isVisible,
  onAdd,
  onClose,
  remainingCount,
}) {
  const { tw } = useTheme();
  const schema = buildRangeSchema(remainingCount);
  const form = useForm({
    defaultValues: DEFAULT_VALUES,
    resolver: valibotResolver(schema),
  });
  const { control } = form;
  const parsed = v.safeParse(schema, useWatch({ control }));
  const animalRefs = parsed.success ? buildRangeRefs(parsed.output) : [];
  const submitRange = form.handleSubmit(range => {
    onAdd(buildRangeRefs(range).map(animalRef => ({ animalRef, isLot: true })));
    form.reset();
  });
  const numberProps = {
    control,
    inputMode: 'numeric',
    maxLength: MAX_DIGIT_COUNT,
    selectTextOnFocus: true,
    style: tw`flex-1`,
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Add a numbered range"
      message="For animals without IDs of their own. Each number gets one tube."
      onClose={onClose}
      footer={
        <Button
          label={
            parsed.success
              ? `Add ${formatCount(animalRefs.length, 'sample')}`
              : 'Add samples'
          }
          onPress={submitRange}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label="Name (optional)"
        placeholder="House 3"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('first')}
      />
      <View style={tw`flex-row gap-3`}>
        <FormField
          {...numberProps}
          name="first"
          label="First number"
          onSubmitEditing={() => form.setFocus('last')}
        />
        <FormField
          {...numberProps}
          name="last"
          label="Last number"
          onSubmitEditing={submitRange}
        />
      </View>
      {parsed.success && <Notice message={formatPreview(animalRefs)} />}
    </BottomSheet>
  );
}
