import Check from 'lucide-react-native/icons/check';
import QRCode from 'react-native-qrcode-svg';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { formatTubeLabel } from './sampleRows';

function formatLabellingHint(sampleCount) {
  return sampleCount === 1
    ? 'Put this code on the box, and S1 on the tube.'
    : `Put this code on the box, S1 to ${formatTubeLabel(sampleCount - 1)} on the tubes.`;
}

export function OrderSentSummary({ order }) {
  const { tw, colors } = useTheme();
  const needsApproval = order.status === 'awaiting_approval';
  return (
    <View style={tw`items-center gap-1.5 pb-3`}>
      <View style={tw`rounded-full bg-primary-tint p-3.5`}>
        <Icon
          icon={Check}
          tone="onPrimary"
          size={32}
          style={tw`rounded-full bg-primary p-4`}
        />
      </View>
      <AppText role="heading" variant="display" style={tw`text-center`}>
        {needsApproval ? 'Sent for approval' : 'Order sent'}
      </AppText>
      <AppText tone="muted" style={tw`text-center`}>
        {needsApproval
          ? 'Your client needs to approve it before the lab can start.'
          : 'We’ll tell you when your samples arrive.'}
      </AppText>
      <Card style={tw`mt-2.5 items-center gap-1.5 self-stretch`}>
        {/* Scanners need dark modules and a light quiet zone in both themes. */}
        <View
          accessible
          role="img"
          aria-label="QR code of the order"
          style={tw`rounded-xl bg-white p-3`}
        >
          <QRCode
            value={order.code}
            size={124}
            color={colors.black}
            backgroundColor={colors.white}
          />
        </View>
        <AppText selectable isMono variant="title" style={tw`text-center`}>
          {order.code}
        </AppText>
        <AppText variant="caption" tone="muted" style={tw`text-center`}>
          {formatLabellingHint(order.samples.length)}
        </AppText>
      </Card>
    </View>
  );
}
