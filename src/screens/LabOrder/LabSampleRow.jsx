import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { formatSampleType, formatSpecies } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { LabSampleBadge } from './LabSampleBadge';

/** Other props go to ListRow. */
export function LabSampleRow({ sample, ...rowProps }) {
  return (
    <ListRow
      title={sample.animalRef}
      subtitle={
        <>
          <AppText variant="caption" tone="muted" isMono>
            {sample.code}
          </AppText>
          <AppText variant="caption" tone="muted">
            {joinDetails(
              formatSpecies(sample.species),
              formatSampleType(sample.sampleType),
              sample.notTestedReason,
            )}
          </AppText>
        </>
      }
      trailing={<LabSampleBadge status={sample.status} />}
      {...rowProps}
    />
  );
}
