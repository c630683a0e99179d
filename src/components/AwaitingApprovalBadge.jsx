import UserCheck from 'lucide-react-native/icons/user-check';
import { useTheme } from '../context/ThemeContext';
import { Badge } from './Badge';

export function AwaitingApprovalBadge({ style }) {
  const { tw } = useTheme();
  return (
    <Badge
      label="Awaiting approval"
      tone="violet"
      icon={UserCheck}
      style={[tw`self-start`, style]}
    />
  );
}
