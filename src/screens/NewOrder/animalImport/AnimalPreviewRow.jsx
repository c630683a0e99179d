import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useTheme } from '../../../context/ThemeContext';

/** @param {{ animal: import('./parseAnimalRefs').AnimalList['animals'][0] }} props */
export function AnimalPreviewRow({ animal }) {
  const { tw } = useTheme();
  const { lineNumber, animalRef, isInOrder, repeatedLineNumber } = animal;
  return (
    <View style={tw`flex-row items-center gap-2 border-t border-border py-2.5`}>
      <AppText variant="caption" tone="muted" style={tw`min-w-14`}>
        {`Line ${lineNumber}`}
      </AppText>
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
        <AppText weight="semibold" style={tw`max-w-full`}>
          {animalRef}
        </AppText>
        {isInOrder && <Badge label="Already added" tone="amber" />}
        {!isInOrder && repeatedLineNumber && (
          <Badge label={`Same as line ${repeatedLineNumber}`} tone="amber" />
        )}
      </View>
    </View>
  );
}
