import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Share2 from 'lucide-react-native/icons/share-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { preventCodeBreaks } from '../../utils/text';

const APPEARANCES = {
  approval_needed: { icon: UserCheck, tone: 'violet' },
  samples_received: { icon: FlaskConical, tone: 'blue' },
  report_available_client: { icon: FileText, tone: 'green' },
  report_available_vet: { icon: FileText, tone: 'green' },
};

export function NotificationCard({ notification, onOpen, onShare }) {
  const { tw } = useTheme();
  const { type, title, body, read, createdAt } = notification;
  const time = `${formatRelativeDay(createdAt)}, ${formatTime(createdAt)}`;

  return (
    <Card style={tw`p-0`}>
      <Touchable
        aria-label={`${read ? '' : 'Unread. '}${title}. ${body} ${time}`}
        onPress={onOpen}
        style={tw`flex-row gap-3 p-4`}
      >
        <IconTile {...APPEARANCES[type]} />
        <View style={tw`flex-1 gap-0.5`}>
          <View style={tw`flex-row gap-2`}>
            <AppText weight={read ? 'medium' : 'bold'} style={tw`flex-1`}>
              {title}
            </AppText>
            {!read && (
              <View style={tw`mt-1.5 h-2.5 w-2.5 rounded-full bg-primary`} />
            )}
          </View>
          <AppText tone={read ? 'muted' : 'ink'}>
            {preventCodeBreaks(body)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {time}
          </AppText>
        </View>
      </Touchable>
      {type === 'report_available_client' && (
        <Button
          label="Share with veterinarian"
          icon={Share2}
          variant="link"
          onPress={onShare}
          style={tw`mx-4 rounded-none border-t border-border`}
        />
      )}
    </Card>
  );
}
