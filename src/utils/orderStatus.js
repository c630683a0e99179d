export function isOrderStopped(orderStatus) {
  return orderStatus === 'rejected' || orderStatus === 'cancelled';
}
