import { formatWeekdayDate } from '../../utils/dates';

/** "Due Tue 12 Jan" for an order in progress, "Dispatch Tue 12 Jan" for a pending one, else null. */
export function formatOrderDeadline({
  status,
  expectedReportDate,
  dispatchDate,
}) {
  if (expectedReportDate) {
    return `Due ${formatWeekdayDate(expectedReportDate)}`;
  }
  return status === 'pending'
    ? `Dispatch ${formatWeekdayDate(dispatchDate)}`
    : null;
}
