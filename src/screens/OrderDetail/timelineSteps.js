import { formatShortDateTime, formatWeekdayDate } from '../../utils/dates';

/**
 * @typedef {object} TimelineStep
 * @property {string} label
 * @property {'done'|'current'|'future'|'rejected'|'cancelled'} state
 * @property {string} [time]
 * @property {string|null} [reason]
 */

const RECEIPT_LABEL = 'Received at the lab';
const TESTING_STEP = { label: 'Testing', state: 'future' };
const REPORT_STEP = { label: 'Report', state: 'future' };

function describeEvent({ type, actorName, reason }, isRepeated) {
  switch (type) {
    case 'created':
      return { label: `Ordered by ${actorName}` };
    case 'approved':
      return { label: 'Approved' };
    case 'started':
      return { label: RECEIPT_LABEL };
    case 'published':
      return { label: isRepeated ? 'Report amended' : 'Report published' };
    case 'rejected':
      return { label: `Rejected by ${actorName}`, state: type, reason };
    case 'cancelled':
      return { label: `Cancelled by ${actorName}`, state: type, reason };
    default:
      throw new Error(`Unsupported timeline event type: ${type}`);
  }
}

function buildRemainingSteps(order) {
  switch (order.status) {
    case 'awaiting_approval':
      return [
        { label: 'Awaiting approval', state: 'current', time: 'Now' },
        { label: RECEIPT_LABEL, state: 'future' },
        TESTING_STEP,
        REPORT_STEP,
      ];
    case 'pending':
      return [
        { label: 'Waiting for the samples', state: 'current', time: 'Now' },
        TESTING_STEP,
        REPORT_STEP,
      ];
    case 'in_progress':
      return [
        {
          label: `Testing: ${order.finishedSampleCount} of ${order.sampleCount} ready`,
          state: 'current',
          time: 'Now',
        },
        {
          ...REPORT_STEP,
          time:
            order.expectedReportDate &&
            `Expected ${formatWeekdayDate(order.expectedReportDate)}`,
        },
      ];
    default:
      return [];
  }
}

/** @returns {TimelineStep[]} The order's events, then the steps that remain. */
export function buildTimelineSteps(order) {
  const eventSteps = order.timeline.map((event, index, events) => ({
    state: 'done',
    time: formatShortDateTime(event.createdAt),
    ...describeEvent(
      event,
      events.findIndex(({ type }) => type === event.type) < index,
    ),
  }));
  return [...eventSteps, ...buildRemainingSteps(order)];
}
