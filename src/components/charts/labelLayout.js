import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseDate } from '../../utils/dates';

export const LABEL_FONT_SIZE = 12;
const LABEL_HEIGHT = 14;
const CHARACTER_WIDTH = 7.2;
const LABEL_GAP = 6;

export function estimateTextWidth(text) {
  return text.length * CHARACTER_WIDTH;
}

/** Returns the centre nearest to `x` at which `text` lies within `width`. */
export function clampLabelCentre(x, text, width) {
  const halfWidth = estimateTextWidth(text) / 2;
  return Math.min(Math.max(x, halfWidth), width - halfWidth);
}

/** Centres each `{ text, x, y }` inside `width`, and drops one that overlaps an earlier one. */
export function positionLabels(labels, width) {
  const positionedLabels = [];
  for (const label of labels) {
    const halfWidth = estimateTextWidth(label.text) / 2;
    const x = clampLabelCentre(label.x, label.text, width);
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
