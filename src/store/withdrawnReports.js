import { ALL_FARMS_SCOPE, isFarmInScope } from './farmScopeSlice';

/** Returns `{ reports, isComplete }` for the data of `listReports` or `getHomeSummary`. */
function readReportList(data) {
  return data.pages
    ? {
        reports: data.pages.flatMap(page => page.items),
        isComplete: !data.pages[data.pages.length - 1].nextCursor,
      }
    : { reports: data.latestReports, isComplete: false };
}

/** True when `report` sorts after the last of the newest-first `reports`. */
function isBeyondList(report, reports) {
  const lastReport = reports[reports.length - 1];
  return new Date(report.publishedAt) <= new Date(lastReport.publishedAt);
}

/** Returns the reports that left a newest-first list without being displaced by newer ones. */
export function findWithdrawnReports(previousData, data) {
  const { reports: previousReports } = readReportList(previousData);
  const { reports, isComplete } = readReportList(data);
  const reportIds = new Set(reports.map(report => report.id));
  const canBeDisplaced = report =>
    !isComplete &&
    reports.length >= previousReports.length &&
    isBeyondList(report, reports);

  return previousReports.filter(
    report => !reportIds.has(report.id) && !canBeDisplaced(report),
  );
}

/**
 * Returns the saved reports that belong in the loaded pages of `listReports`, but are missing.
 *
 * @param {object[]} savedReports `ReportDetail`s.
 * @param {import('./farmScopeSlice').FarmScope} scope The argument of the list.
 * @param {{ pages: object[] }} data
 */
export function findUnlistedReports(savedReports, scope, data) {
  const { reports, isComplete } = readReportList(data);
  const reportIds = new Set(reports.map(report => report.id));
  const belongsInList = report =>
    report.status === 'published' &&
    isFarmInScope(
      { id: report.farmId, businessId: report.businessId },
      { ...ALL_FARMS_SCOPE, ...scope },
    ) &&
    (isComplete || !isBeyondList(report, reports));

  return savedReports.filter(
    report => belongsInList(report) && !reportIds.has(report.id),
  );
}
