import { vOrderEventType } from '../../../src/api/generated/schemas';
import { buildCustodySteps } from '../../../src/screens/Custody/custodySteps';

function buildEvent(overrides) {
  return {
    type: 'results_entered',
    actorName: 'Lena Okafor',
    actorRole: 'lab',
    reason: null,
    createdAt: '2027-01-07T09:00:00',
    entryCount: 1,
    lastEntryAt: '2027-01-07T09:00:00',
    ...overrides,
  };
}

test.each(vOrderEventType.options.filter(type => type !== 'started'))(
  'labels the event type %s',
  type => {
    const [step] = buildCustodySteps([buildEvent({ type })]);
    expect(step.label).toEqual(expect.any(String));
  },
);

test('labels a later publication as amended', () => {
  const event = buildEvent({ type: 'published' });
  expect(buildCustodySteps([event, event]).map(step => step.label)).toEqual([
    'Report published',
    'Amended report published',
  ]);
});

test('states the count and last time of collapsed entries', () => {
  const [step] = buildCustodySteps([
    buildEvent({ entryCount: 3, lastEntryAt: '2027-01-08T16:05:00' }),
  ]);
  expect(step.note).toBe('Saved 3 times, last on 8 Jan 2027, 16:05');
});
