import {
  buildOrderDetail,
  buildTimelineEvent,
} from '../../../dev/testing/orderDetailFixtures';
import { buildTimelineSteps } from '../../../src/screens/OrderDetail/timelineSteps';

function buildSteps(eventTypes, overrides) {
  const timeline = eventTypes.map(type => buildTimelineEvent(type));
  return buildTimelineSteps(buildOrderDetail({ timeline, ...overrides }));
}

it.each([
  ['awaiting_approval', ['created'], 'done current future future future'],
  ['pending', ['created', 'approved'], 'done done current future future'],
  ['in_progress', ['created', 'started'], 'done done current future'],
  ['delivered', ['created', 'started', 'published'], 'done done done'],
  ['rejected', ['created', 'rejected'], 'done rejected'],
  ['cancelled', ['created', 'cancelled'], 'done cancelled'],
])('orders the step states for status %s', (status, eventTypes, expected) => {
  const states = buildSteps(eventTypes, { status }).map(step => step.state);
  expect(states.join(' ')).toBe(expected);
});

it('gives the report step the expected date', () => {
  jest.setSystemTime(new Date(2026, 0, 9));
  const steps = buildSteps(['created', 'started'], {
    status: 'in_progress',
    expectedReportDate: '2026-01-13',
  });
  expect(steps.at(-1).time).toBe('Expected Tue 13 Jan');
});

it('labels a second publication as an amendment', () => {
  const steps = buildSteps(['published', 'published'], { status: 'delivered' });
  expect(steps.map(step => step.label)).toEqual([
    'Report published',
    'Report amended',
  ]);
});
