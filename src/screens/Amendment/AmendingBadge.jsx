import Pencil from 'lucide-react-native/icons/pencil';
import { Badge } from '../../components/Badge';

export function AmendingBadge() {
  return <Badge label="Amending" tone="amber" icon={Pencil} />;
}
