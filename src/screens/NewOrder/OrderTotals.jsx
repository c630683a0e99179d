import { AppText } from '../../components/AppText';
import { formatCount } from '../../utils/text';
import { formatTurnaround } from '../../utils/turnaround';
import { getTurnaroundDays } from './catalogueFilters';
import { useDraftField } from './useDraftField';

export function OrderTotals({ analyses }) {
  const sampleCount = useDraftField('samples').length;
  const turnaroundDays = getTurnaroundDays(analyses, useDraftField('groups'));
  return (
    <>
      <AppText weight="semibold">{formatCount(sampleCount, 'sample')}</AppText>
      {turnaroundDays !== null && (
        <AppText variant="caption" tone="muted">
          {formatTurnaround(turnaroundDays)}
        </AppText>
      )}
    </>
  );
}
