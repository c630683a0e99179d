import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PickerSheet } from '../../components/PickerSheet';
import { useTheme } from '../../context/ThemeContext';

/** @param {{question: import('../../api/generated/schemas').ImportQuestion, onAnswer: (answer: string) => void}} props */
export function QuestionCard({ question, onAnswer }) {
  const { tw } = useTheme();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const options = question.options.map(({ value, label, description }) => ({
    value,
    label,
    subtitle: description,
  }));
  const selectedOption = options.find(({ value }) => value === question.answer);

  return (
    <Card style={tw.style('pb-1', !selectedOption && 'border-amber')}>
      <AppText>{question.prompt}</AppText>
      <ListRow
        title={selectedOption?.label ?? 'Choose'}
        subtitle={selectedOption?.subtitle}
        tone={selectedOption ? undefined : 'primary'}
        accessibilityHint={question.prompt}
        onPress={() => setIsPickerVisible(true)}
      />
      <PickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title="Choose"
        message={question.prompt}
        options={options}
        value={question.answer}
        onChange={onAnswer}
      />
    </Card>
  );
}
