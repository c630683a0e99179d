import { formatEnumValue } from '../../utils/labels';

/**
 * @typedef {object} LogEntry
 * @property {string} code
 * @property {string} label
 * @property {'pending'|'success'|'info'|'error'} kind
 * @property {boolean} [canRetry] The scan may succeed when it is sent again.
 */

const MAX_RESOLVED_COUNT = 50;

export function isUnresolved({ kind }) {
  return kind === 'pending' || kind === 'error';
}

export function removeLogEntry(entries, code) {
  return entries.filter(entry => entry.code !== code);
}

/** Prepends `entry`, which replaces an earlier entry of the same code. Unresolved entries are never evicted. */
export function addLogEntry(entries, entry) {
  return [entry, ...removeLogEntry(entries, entry.code)].filter(
    (item, index) => index < MAX_RESOLVED_COUNT || isUnresolved(item),
  );
}

/** @returns {LogEntry} */
export function buildMatchEntry({ order, sampleId }) {
  const sample = order.samples.find(({ id }) => id === sampleId);
  const { code } = sample ?? order;
  if (sample?.receivedAt) {
    return { code, label: 'Already received', kind: 'info' };
  }
  if (order.receiveRefusal && (sample || order.status !== 'delivered')) {
    return { code, label: formatEnumValue(order.status), kind: 'error' };
  }
  return {
    code,
    label: sample ? 'Sample found' : 'Order found',
    kind: 'info',
  };
}

/** @returns {LogEntry} */
export function buildErrorEntry(code, { status }) {
  if (status === 404 || status === 422) {
    return { code, label: 'Unknown code', kind: 'error' };
  }
  if (status === 409) {
    return { code, label: 'Refused', kind: 'error' };
  }
  return { code, label: 'Not confirmed', kind: 'error', canRetry: true };
}

/** @returns {LogEntry} */
export function buildReceiptEntry(code, { data: receipt, error }) {
  if (error) {
    return buildErrorEntry(code, error);
  }
  const receivedCount = receipt.receivedSampleIds.length;
  if (receivedCount === 0) {
    return { code, label: 'Already received', kind: 'info' };
  }
  return {
    code,
    label: receivedCount === 1 ? 'Received' : `${receivedCount} received`,
    kind: 'success',
  };
}
