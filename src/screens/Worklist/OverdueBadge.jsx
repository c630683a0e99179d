import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { Badge } from '../../components/Badge';

export function OverdueBadge({ label = 'Overdue' }) {
  return <Badge label={label} tone="red" icon={ClockAlert} />;
}
