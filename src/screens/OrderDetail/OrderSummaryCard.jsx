import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AwaitingApprovalBadge } from '../../components/AwaitingApprovalBadge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { OrderStatusBadge } from '../../components/OrderStatusBadge';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { formatWeekdayDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { OrderTimeline } from './OrderTimeline';

function CopyableCode({ code }) {
  const { tw } = useTheme();
  const { clipboard } = useServices();
  const { showToast } = useToast();

  function copyCode() {
    clipboard.setString(code);
    showToast({ tone: 'success', message: 'Order code copied' });
  }

  return (
    <Touchable
      aria-label={`Copy order code ${code}`}
      onPress={copyCode}
      style={tw`-my-2 min-h-11 shrink flex-row items-center gap-2`}
    >
      <AppText variant="heading" isMono style={tw`shrink`}>
        {code}
      </AppText>
      <Icon icon={Copy} tone="muted" size={16} />
    </Touchable>
  );
}

function DetailRow({ label, value }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText style={tw`shrink text-[14px]`}>{value}</AppText>
    </View>
  );
}

export function OrderSummaryCard({ order }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-3 py-3.5`}>
      <View style={tw`gap-0.5`}>
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}
        >
          <CopyableCode code={order.code} />
          <OrderStatusBadge status={order.status} />
        </View>
        <AppText variant="caption" tone="muted">
          {joinDetails(
            order.farmName,
            formatCount(order.sampleCount, 'sample'),
            order.isJoint && 'Joint order',
          )}
        </AppText>
        {order.status === 'awaiting_approval' && (
          <AwaitingApprovalBadge style={tw`mt-1`} />
        )}
      </View>
      <OrderTimeline order={order} />
      <Divider />
      <View style={tw`gap-1.5`}>
        <DetailRow
          label="Dispatch date"
          value={formatWeekdayDate(order.dispatchDate)}
        />
        {order.notes !== '' && <DetailRow label="Notes" value={order.notes} />}
      </View>
    </Card>
  );
}
