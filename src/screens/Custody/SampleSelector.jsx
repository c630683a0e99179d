import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { SpeciesTile } from '../../components/SpeciesTile';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { formatSampleType } from '../../utils/labels';

/** Names the sample, and offers a change when the order has others. */
export function SampleSelector({ sample, sampleCount, onPress }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`py-1`}>
      <ListRow
        title={sample.animalRef}
        leading={<SpeciesTile species={sample.species} />}
        subtitle={
          <>
            <AppText variant="caption" tone="muted" isMono>
              {sample.code}
            </AppText>
            <AppText variant="caption" tone="muted">
              {formatSampleType(sample.sampleType)}
            </AppText>
          </>
        }
      />
      {sampleCount > 1 && (
        <>
          <Divider />
          <Touchable
            onPress={onPress}
            style={tw`min-h-12 flex-row items-center gap-3`}
          >
            <AppText tone="muted" style={tw`flex-1`}>
              {`Sample ${sample.index} of ${sampleCount}`}
            </AppText>
            <AppText weight="semibold" tone="primary">
              Change
            </AppText>
          </Touchable>
        </>
      )}
    </Card>
  );
}
