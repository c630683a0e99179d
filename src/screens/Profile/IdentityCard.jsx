import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { useTheme } from '../../context/ThemeContext';
import { getInitials } from '../../utils/displayName';
import { formatRole } from '../../utils/labels';

export function IdentityCard({ user }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`flex-row items-center gap-4`}>
      <View
        aria-hidden
        style={tw`h-16 w-16 items-center justify-center overflow-hidden rounded-full`}
      >
        <Gradient />
        <AppText variant="title" tone="white" maxFontSizeMultiplier={1}>
          {getInitials(user.displayName)}
        </AppText>
      </View>
      <View style={tw`flex-1`}>
        <AppText variant="heading">{user.displayName}</AppText>
        <AppText variant="caption" tone="muted">
          {user.email}
        </AppText>
        <Badge
          label={formatRole(user.role)}
          tone="primary"
          style={tw`mt-1.5 self-start`}
        />
      </View>
    </Card>
  );
}
