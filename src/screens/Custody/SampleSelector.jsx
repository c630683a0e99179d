import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SpeciesTile } from '../../components/SpeciesTile';
import { useTheme } from '../../context/ThemeContext';
import { formatSampleType } from '../../utils/labels';

/** Names the sample. It is pressable when the order has others. */
export function SampleSelector({ sample, sampleCount, onPress }) {
  const { tw } = useTheme();
  const hasOthers = sampleCount > 1;
  return (
    <Card style={tw`py-1`}>
      <ListRow
        title={sample.animalRef}
        leading={<SpeciesTile species={sample.species} />}
        subtitle={
          <View>
            <AppText variant="caption" tone="muted" isMono>
              {sample.code}
            </AppText>
            <AppText variant="caption" tone="muted">
              {formatSampleType(sample.sampleType)}
            </AppText>
            {hasOthers && (
              <AppText
                variant="caption"
                tone="muted"
              >{`Sample ${sample.index} of ${sampleCount}`}</AppText>
            )}
          </View>
        }
        {...(hasOthers && {
          onPress,
          hasChevron: false,
          trailing: (
            <AppText weight="semibold" tone="primary">
              Change
            </AppText>
          ),
        })}
      />
    </Card>
  );
}
