import { getOrder, listVisibleOrders } from '../database';
import { Refusal, throwIfRefused } from '../responses';
import {
  getApprovalRefusal,
  getCancelRefusal,
  isAllowedToCancel,
  recordEvent,
} from '../statusRules';
import { buildOrderView } from '../views';
import { getDispatchOptions, submitOrder } from './submission';

function listOrders(context) {
  const statuses = [context.params.status ?? []].flat();
  const items = listVisibleOrders(context.database, context.user)
    .filter(order => statuses.length === 0 || statuses.includes(order.status))
    .map(order => buildOrderView(context, order));
  return { items };
}

function cancelOrder(context) {
  const order = getOrder(context);
  if (!isAllowedToCancel(order, context.user)) {
    const reason = 'You can cancel only the orders that you placed.';
    throw new Refusal(403, 'order_not_yours', reason);
  }
  throwIfRefused('order_not_cancellable', getCancelRefusal(order));
  recordEvent(order, 'cancelled', context.user);
  return buildOrderView(context, order);
}

function getUnapprovedOrder(context) {
  const order = getOrder(context);
  throwIfRefused('order_not_awaiting_approval', getApprovalRefusal(order));
  return order;
}

function approveOrder(context) {
  const order = getUnapprovedOrder(context);
  order.report.isShared = context.body.shareResults;
  recordEvent(order, 'approved', context.user);
  return buildOrderView(context, order);
}

function rejectOrder(context) {
  const order = getUnapprovedOrder(context);
  order.rejectReason = context.body.reason;
  recordEvent(order, 'rejected', context.user, order.rejectReason);
  return buildOrderView(context, order);
}

export const ORDER_ROUTES = {
  'GET /dispatch-options': getDispatchOptions,
  'GET /orders': listOrders,
  'POST /orders': submitOrder,
  'GET /orders/{id}': context => buildOrderView(context, getOrder(context)),
  'POST /orders/{id}/cancel': cancelOrder,
  'POST /orders/{id}/approve': approveOrder,
  'POST /orders/{id}/reject': rejectOrder,
};
