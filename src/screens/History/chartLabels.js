import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseDate } from '../../utils/dates';

export const LABEL_HEIGHT = 14;
const CHARACTER_WIDTH = 7.2;
const LABEL_GAP = 6;

/** Centres each `{ text, x, y }` inside `width`, and drops one that overlaps an earlier one. */
export function positionLabels(labels, width) {
  const positionedLabels = [];
  for (const label of labels) {
    const halfWidth = (label.text.length * CHARACTER_WIDTH) / 2;
    const x = Math.min(Math.max(label.x, halfWidth), width - halfWidth);
    const isOverlapping = other =>
      Math.abs(other.x - x) < other.halfWidth + halfWidth + LABEL_GAP &&
      Math.abs(other.y - label.y) < LABEL_HEIGHT;
    if (!positionedLabels.some(isOverlapping)) {
      positionedLabels.push({ ...label, x, halfWidth });
    }
  }
  return positionedLabels;
}

/** Labels a time axis from `{ time, x }`, oldest first. The two ends have priority. */
export function positionDateLabels(positions, { y, width }) {
  const dates = positions.map(({ time }) => parseDate(time));
  const pattern = isSameYear(dates[0], dates[dates.length - 1])
    ? 'd MMM'
    : 'MMM yyyy';
  const labels = positions.map(({ x }, index) => ({
    text: format(dates[index], pattern),
    x,
    y,
  }));
  return positionLabels([labels.pop(), ...labels], width);
}
