import {
  findUnlistedReports,
  findWithdrawnReports,
} from '../../src/store/withdrawnReports';

const buildSummary = day => ({
  id: day,
  publishedAt: `2027-01-0${day}T10:00:00Z`,
});
const buildHome = days => ({ latestReports: days.map(buildSummary) });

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

it.each([
  ['newer than the last listed one', { id: 4 }, true],
  ['older than the loaded pages', { id: 1 }, false],
  ['listed', { id: 3 }, false],
  ['still a draft', { id: 4, status: 'draft' }, false],
])('classifies a saved report that is %s', (_name, fields, isExpected) => {
  const report = { ...buildSummary(fields.id), status: 'published', ...fields };
  const page = { items: [5, 3, 2].map(buildSummary), nextCursor: 'next' };
  expect(findUnlistedReports([report], {}, { pages: [page] })).toEqual(
    isExpected ? [report] : [],
  );
});
