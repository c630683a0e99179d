import { buildOrderSample } from '../../../dev/testing/orderDetailFixtures';
import { describeSampleStatus } from '../../../src/screens/OrderDetail/sampleStatus';

it.each([
  ['pending', 'expected', 'Expected', undefined],
  ['cancelled', 'expected', undefined, undefined],
  ['in_progress', 'expected', 'Processing', 'Not yet received'],
  ['in_progress', 'received', 'Processing', undefined],
  ['in_progress', 'processing', 'Processing', undefined],
  ['in_progress', 'final', 'Ready', undefined],
  ['delivered', 'final', 'Final', undefined],
])(
  'in a %s order, labels a %s sample %s',
  (orderStatus, status, expectedLabel, expectedNote) => {
    const { badge, note } = describeSampleStatus(
      buildOrderSample({ status }),
      orderStatus,
    );
    expect([badge?.label, note]).toEqual([expectedLabel, expectedNote]);
  },
);
