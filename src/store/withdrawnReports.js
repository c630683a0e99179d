/** Returns `{ reports, isComplete }` for the data of `listReports` or `getHomeSummary`. */
function readReportList(data) {
  return data.pages
    ? {
        reports: data.pages.flatMap(page => page.items),
        isComplete: !data.pages[data.pages.length - 1].nextCursor,
      }
    : { reports: data.latestReports, isComplete: false };
}

/** Returns the reports that left a newest-first list without being displaced by newer ones. */
export function findWithdrawnReports(previousData, data) {
  const { reports: previousReports } = readReportList(previousData);
  const { reports, isComplete } = readReportList(data);
  const reportIds = new Set(reports.map(report => report.id));
  const canBeDisplaced = report =>
    !isComplete &&
    reports.length >= previousReports.length &&
    new Date(report.publishedAt) <=
      new Date(reports[reports.length - 1].publishedAt);

  return previousReports.filter(
    report => !reportIds.has(report.id) && !canBeDisplaced(report),
  );
}
