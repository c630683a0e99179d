import { LIST_ID } from './baseApi';

/** The tags that a change to an order invalidates. A sample's sheet has an `Order` tag with the sample's ID. */
export function buildOrderTags(orderId, sampleIds = []) {
  const ids = new Set([LIST_ID, orderId, ...sampleIds]);
  return [...ids].map(id => ({ type: 'Order', id }));
}
