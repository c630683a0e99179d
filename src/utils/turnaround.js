import { formatCount } from './text';

export function formatTurnaround(dayCount) {
  return dayCount === 0
    ? 'Same-day results'
    : `Results in ${formatCount(dayCount, 'working day')}`;
}
