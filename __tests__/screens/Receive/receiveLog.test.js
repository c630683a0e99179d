import {
  addLogEntry,
  buildReceiptEntry,
} from '../../../src/screens/Receive/receiveLog';

it('moves a repeated code to the top with its latest outcome', () => {
  const entries = [{ code: 'B' }, { code: 'A', label: 'Sample found' }];

  expect(addLogEntry(entries, { code: 'A', label: 'Received' })).toEqual([
    { code: 'A', label: 'Received' },
    { code: 'B' },
  ]);
});

it.each([
  [{ data: { receivedSampleIds: ['a', 'b'] } }, '2 received'],
  [{ data: { receivedSampleIds: [] } }, 'Already received'],
  [{ error: { status: 409 } }, 'Refused'],
  [{ error: { status: null } }, 'Not confirmed'],
])('labels the outcome %j as "%s"', (outcome, expectedLabel) => {
  expect(buildReceiptEntry('A', outcome).label).toBe(expectedLabel);
});

it('keeps a failed scan however many scans follow', () => {
  const failedEntry = { code: 'A', kind: 'error' };
  const laterEntries = Array.from({ length: 200 }, (_, index) => ({
    code: `S${index}`,
    kind: 'success',
  }));

  expect(laterEntries.reduce(addLogEntry, [failedEntry])).toContain(
    failedEntry,
  );
});
