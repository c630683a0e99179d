import { findWithdrawnReports } from '../../src/store/withdrawnReports';

const buildHome = days => ({
  latestReports: days.map(day => ({
    id: day,
    publishedAt: `2027-01-0${day}T10:00:00Z`,
  })),
});

it.each([
  ['was displaced by a newer one', [3, 2, 1], [4, 3, 2], []],
  ['was replaced by an older one', [4, 3, 2], [4, 3, 1], [2]],
  ['left a shorter list', [3, 2, 1], [3, 2], [1]],
  ['left an empty list', [1], [], [1]],
])('classifies a report that %s', (_name, previousDays, days, expectedIds) => {
  const reports = findWithdrawnReports(
    buildHome(previousDays),
    buildHome(days),
  );
  expect(reports.map(report => report.id)).toEqual(expectedIds);
});
