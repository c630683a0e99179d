// Each get…Refusal function returns a sentence for the user, or null.
import { getTimestamp } from './database';

const STATUS_AFTER_EVENT = {
  approved: 'pending',
  rejected: 'rejected',
  cancelled: 'cancelled',
  started: 'in_progress',
  published: 'delivered',
};

function getStatusRefusal(order, ...allowedStatuses) {
  return allowedStatuses.includes(order.status)
    ? null
    : `This order is ${order.status.replace('_', ' ')}.`;
}

export function recordEvent(order, type, user, reason = null) {
  const createdAt = getTimestamp();
  order.status = STATUS_AFTER_EVENT[type] ?? order.status;
  order.updatedAt = createdAt;
  order.timeline.push({ type, actorName: user.displayName, reason, createdAt });
}

export function isAllowedToCancel(order, user) {
  return user.role === 'client' || user.id === order.createdBy.id;
}

export function getCancelRefusal(order) {
  return getStatusRefusal(order, 'awaiting_approval', 'pending');
}

export function getApprovalRefusal(order) {
  return getStatusRefusal(order, 'awaiting_approval');
}

export function getReceiveRefusal(order) {
  return getStatusRefusal(order, 'pending', 'in_progress');
}

export function getEditRefusal(order) {
  return getStatusRefusal(order, 'in_progress');
}

export function getPublishRefusal(order) {
  const isFinished = order.samples.every(({ status }) => status === 'final');
  return (
    getEditRefusal(order) ?? (isFinished ? null : 'A sample is not final.')
  );
}

export function getResultEntryRefusal({ status }) {
  return ['received', 'processing'].includes(status)
    ? null
    : `This sample is ${status}.`;
}
