import { formatEnumValue } from '../../utils/labels';

/** @typedef {{code: string, label: string, kind: 'success'|'info'|'error'}} LogEntry */

const MAX_ENTRY_COUNT = 50;

/** Prepends `entry`, which replaces an earlier entry of the same code. */
export function addLogEntry(entries, entry) {
  return [entry, ...entries.filter(({ code }) => code !== entry.code)].slice(
    0,
    MAX_ENTRY_COUNT,
  );
}

/** @returns {LogEntry} */
export function buildMatchEntry({ order, sampleId }) {
  const sample = order.samples.find(({ id }) => id === sampleId);
  const { code } = sample ?? order;
  if (sample?.receivedAt) {
    return { code, label: 'Already received', kind: 'info' };
  }
  if (order.receiveRefusal) {
    return { code, label: formatEnumValue(order.status), kind: 'error' };
  }
  return {
    code,
    label: sample ? 'Sample found' : 'Order found',
    kind: 'info',
  };
}

/** @returns {LogEntry} */
export function buildReceiptEntry(code, { data: receipt, error }) {
  if (error) {
    return {
      code,
      label: error.status === 409 ? 'Refused' : 'Not confirmed',
      kind: 'error',
    };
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
