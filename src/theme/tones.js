/** Key of `colors` for each result flag. */
export const FLAG_TONES = {
  normal: 'green',
  low: 'blue',
  high: 'red',
  positive: 'red',
  negative: 'green',
  inconclusive: 'amber',
};

/** Key of `colors` for each order status. */
export const ORDER_STATUS_TONES = {
  awaiting_approval: 'amber',
  rejected: 'red',
  pending: 'amber',
  in_progress: 'blue',
  delivered: 'green',
  cancelled: 'muted',
};
