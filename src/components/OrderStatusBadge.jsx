import { ORDER_STATUS_TONES } from '../theme/tones';
import { formatOrderStatus } from '../utils/labels';
import { Badge } from './Badge';

/** @param {{status: keyof typeof ORDER_STATUS_TONES}} props */
export function OrderStatusBadge({ status, style }) {
  return (
    <Badge
      label={formatOrderStatus(status)}
      tone={ORDER_STATUS_TONES[status]}
      style={style}
    />
  );
}
