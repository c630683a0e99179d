import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SectionHeader } from '../../components/SectionHeader';
import { AnalyteCard } from './AnalyteCard';
import { PathError } from './fields';
import { EMPTY_ANALYTE } from './formValues';

export function AnalyteList() {
  const { fields, append, move, remove } = useFieldArray({ name: 'analytes' });
  const [removalIndex, setRemovalIndex] = useState(null);

  function handleRemove() {
    remove(removalIndex);
    setRemovalIndex(null);
  }

  return (
    <>
      <SectionHeader title="Analytes" />
      <PathError name="analytes" />
      {fields.map((field, index) => (
        <AnalyteCard
          key={field.id}
          name={`analytes.${index}`}
          defaultValue={field}
          onMoveUp={index > 0 ? () => move(index, index - 1) : undefined}
          onMoveDown={
            index < fields.length - 1 ? () => move(index, index + 1) : undefined
          }
          onRemove={() => setRemovalIndex(index)}
        />
      ))}
      <Button
        label="Add analyte"
        icon={Plus}
        variant="secondary"
        size="medium"
        onPress={() => append(EMPTY_ANALYTE)}
      />
      <ConfirmSheet
        isVisible={removalIndex !== null}
        title="Remove this analyte?"
        message="What you entered for it has not been saved."
        confirmLabel="Remove"
        cancelLabel="Keep"
        isDestructive
        onConfirm={handleRemove}
        onClose={() => setRemovalIndex(null)}
      />
    </>
  );
}
