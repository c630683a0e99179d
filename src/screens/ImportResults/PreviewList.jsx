import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Notice } from '../../components/Notice';
import { useTheme } from '../../context/ThemeContext';
import { groupItems } from './previewItems';
import { ExclusionRow, ValueRow } from './PreviewRows';
import { QuestionCard } from './QuestionCard';

const GROUP_LABELS = {
  refused: 'Refused',
  replacing: 'Replacing',
  values: 'To save',
  skipped: 'Skipped',
};

function renderItem({ item }) {
  return item.entry ? (
    <ValueRow value={item} />
  ) : (
    <ExclusionRow exclusion={item} />
  );
}

/** @param {{preview: import('../../api/generated/schemas').ImportPreview, onAnswer: (questionId: string, answer: string) => void}} props */
export function PreviewList({ preview, onAnswer }) {
  const { tw } = useTheme();
  const [selectedGroup, setSelectedGroup] = useState(null);
  const groups = groupItems(preview);
  const visibleGroups = Object.keys(groups).filter(
    group => groups[group].length > 0,
  );
  const isFiltered = visibleGroups.includes(selectedGroup);
  const items = isFiltered
    ? groups[selectedGroup]
    : [...groups.refused, ...groups.values, ...groups.skipped];

  const hasHeader =
    Boolean(preview.refusal) ||
    preview.questions.length > 0 ||
    visibleGroups.length > 1;
  const header = (
    <View style={tw`gap-3 pb-1`}>
      {preview.refusal && (
        <Notice
          tone="red"
          title="This table cannot be imported"
          message={preview.refusal}
        />
      )}
      {preview.questions.map(question => (
        <QuestionCard
          key={question.id}
          question={question}
          onAnswer={answer => onAnswer(question.id, answer)}
        />
      ))}
      {visibleGroups.length > 1 && (
        <ChipRow isWrapping>
          <Chip
            label="All"
            isSelected={!isFiltered}
            onPress={() => setSelectedGroup(null)}
          />
          {visibleGroups.map(group => (
            <Chip
              key={group}
              label={`${GROUP_LABELS[group]} ${groups[group].length}`}
              isSelected={group === selectedGroup}
              onPress={() => setSelectedGroup(group)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={hasHeader ? header : null}
      initialNumToRender={12}
      contentContainerStyle={tw`gap-2 p-4`}
    />
  );
}
