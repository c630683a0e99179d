import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { useTheme } from '../../../context/ThemeContext';
import { formatCount } from '../../../utils/text';
import { findCapacityCause } from '../sampleRules';
import { AnimalPreviewRow } from './AnimalPreviewRow';
import { ImportChoices } from './ImportChoices';
import { ImportNotices } from './ImportNotices';
import { parseAnimalRefs } from './parseAnimalRefs';

function ImportFooter({ list, remainingCount, onAdd, onClose }) {
  const { animals } = list;
  if (list.error) {
    return <Button label="Back to the order" onPress={onClose} />;
  }
  if (animals.length === 0) {
    return (
      <>
        <AppText variant="caption" tone="muted">
          {list.question
            ? 'Answer the question above to see the animals.'
            : 'There is no animal ID to add.'}
        </AppText>
        <Button label="Add animals" isDisabled />
      </>
    );
  }
  const capacityCause = findCapacityCause(animals.length, remainingCount);
  return (
    <>
      <FieldError message={capacityCause} />
      <Button
        label={`Add ${formatCount(animals.length, 'animal')}`}
        isDisabled={Boolean(capacityCause)}
        onPress={() => onAdd(animals.map(({ animalRef }) => ({ animalRef })))}
      />
    </>
  );
}

function ImportPreview({ text, existingRefs, onClose, ...footerProps }) {
  const { tw } = useTheme();
  const [choices, setChoices] = useState({});
  const list = useMemo(
    () => parseAnimalRefs(text, { ...choices, existingRefs }),
    [text, choices, existingRefs],
  );
  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title="Check the list"
      onClose={onClose}
      footer={<ImportFooter list={list} onClose={onClose} {...footerProps} />}
    >
      <FlatList
        data={list.animals}
        initialNumToRender={15}
        renderItem={({ item }) => <AnimalPreviewRow animal={item} />}
        ListHeaderComponent={
          <View style={tw`gap-3 pb-3`}>
            {list.question === 'layout' && (
              <AppText tone="muted" numberOfLines={3}>
                {text.trim().slice(0, 200)}
              </AppText>
            )}
            <ImportChoices list={list} onChange={setChoices} />
            <ImportNotices list={list} />
          </View>
        }
        style={tw`grow-0`}
      />
    </BottomSheet>
  );
}

/**
 * Previews the animal IDs in `text`. The caller closes the sheet in `onAdd`.
 * @param {object} props
 * @param {string | null} props.text Null hides the sheet.
 * @param {(animals: { animalRef: string }[]) => void} props.onAdd
 * @param {() => void} props.onClose
 * @param {string[]} [props.existingRefs] The IDs that have been added already.
 * @param {number} props.remainingCount The number of samples that the order can still take.
 */
export function AnimalImportSheet({ text, ...previewProps }) {
  return text ? (
    <ImportPreview key={text} text={text} {...previewProps} />
  ) : null;
}
