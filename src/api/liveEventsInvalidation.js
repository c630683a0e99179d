import { LIST_ID, TAG_TYPES } from './baseApi';

const BATCH_DELAY_MS = 200;
const MIN_BATCH_INTERVAL_MS = 2000;

/** @param {import('./generated/schemas').LiveEvent} event */
export function getEventTags({ type, orderId, reportId }) {
  switch (type) {
    // Events from before the subscription, the first included, were not delivered.
    case 'ready':
      return TAG_TYPES;
    case 'order_changed':
      return [
        { type: 'Order', id: orderId },
        { type: 'Order', id: LIST_ID },
        { type: 'Report', id: reportId },
        { type: 'Report', id: LIST_ID },
      ].filter(tag => tag.id);
    case 'links_changed':
      return ['VetLink', 'Business', 'Order', 'Report', 'Notification'];
    case 'notification_created':
      return ['Notification'];
    case 'news_changed':
      return ['News'];
    case 'catalogue_changed':
      return ['Catalogue'];
    default:
      return [];
  }
}

/** Collects tags, and passes them to `onBatch` at most once per `MIN_BATCH_INTERVAL_MS`. */
export function createTagBatcher(onBatch) {
  const pendingTags = new Map();
  let timeoutId = null;

  function flushTags() {
    timeoutId = null;
    if (pendingTags.size > 0) {
      const tags = [...pendingTags.values()];
      pendingTags.clear();
      timeoutId = setTimeout(flushTags, MIN_BATCH_INTERVAL_MS);
      onBatch(tags);
    }
  }

  return {
    addTags(tags) {
      tags.forEach(tag => pendingTags.set(JSON.stringify(tag), tag));
      timeoutId ??= setTimeout(flushTags, BATCH_DELAY_MS);
    },
    cancelBatch: () => clearTimeout(timeoutId),
  };
}
