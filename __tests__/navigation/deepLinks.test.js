import { parseDeepLink } from '../../src/navigation/deepLinks';

const ID = '00000000-0000-4000-8000-0000000000a1';

it.each([
  [`zebulab://orders/${ID}`, 'vet', 'OrderDetail', { orderId: ID }],
  [`zebulab://orders/${ID}`, 'lab', 'LabOrder', { orderId: ID }],
  [`zebulab://reports/${ID}/?from=mail`, 'vet', 'Report', { reportId: ID }],
  [
    `ZEBULAB://News/${ID.toUpperCase()}`,
    'client',
    'NewsArticle',
    { newsItemId: ID },
  ],
])('parses %s for a %s', (url, role, name, params) => {
  expect(parseDeepLink(url, role)).toEqual({ name, params });
});

it.each([
  'zebulab://',
  'zebulab://orders',
  'zebulab://orders/42',
  'zebulab://orders/..%2Fme',
  `zebulab://orders/${ID}/cancel`,
  `zebulab://farms/${ID}`,
])('returns null for %s', url => {
  expect(parseDeepLink(url, 'client')).toBeNull();
});
