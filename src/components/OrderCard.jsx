import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { formatRelativeDay } from '../utils/dates';
import { formatCount, joinDetails } from '../utils/text';
import { AppText } from './AppText';
import { AwaitingApprovalBadge } from './AwaitingApprovalBadge';
import { Card } from './Card';
import { OrderStatusBadge } from './OrderStatusBadge';
import { ProgressBar } from './ProgressBar';
import { SpeciesTile } from './SpeciesTile';

function SampleProgress({ order: { finishedSampleCount, sampleCount } }) {
  const { tw } = useTheme();
  return (
    <View style={tw`mt-1.5 flex-row flex-wrap items-center gap-x-2`}>
      <ProgressBar
        label="Samples ready"
        value={finishedSampleCount}
        max={sampleCount}
        style={tw`grow basis-16`}
      />
      <AppText variant="caption" tone="muted">
        {`${finishedSampleCount} of ${sampleCount} ready`}
      </AppText>
    </View>
  );
}

/**
 * @param {object} props
 * @param {object} props.order An `OrderSummary`.
 * @param {() => void} props.onPress
 * @param {string} [props.details] Replaces the sample count and creation date.
 * @param {import('react').ReactNode} [props.badge] Replaces the status badge.
 * @param {import('react').ReactNode} [props.children] Further lines; nothing pressable.
 */
export function OrderCard({ order, onPress, details, badge, children }) {
  const { tw } = useTheme();
  return (
    <Card onPress={onPress} style={tw`flex-row gap-3 py-3.5`}>
      <SpeciesTile species={order.species} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row flex-wrap items-start gap-x-2 gap-y-0.5`}>
          <AppText weight="semibold" style={tw`shrink grow basis-24 pt-px`}>
            {order.farmName}
          </AppText>
          {badge ?? <OrderStatusBadge status={order.status} />}
        </View>
        <AppText variant="caption" tone="muted" isMono>
          {order.code}
        </AppText>
        <AppText variant="caption" tone="muted">
          {details ??
            joinDetails(
              formatCount(order.sampleCount, 'sample'),
              formatRelativeDay(order.createdAt),
            )}
        </AppText>
        {order.status === 'awaiting_approval' && (
          <AwaitingApprovalBadge style={tw`mt-1`} />
        )}
        {order.status === 'rejected' && (
          <AppText variant="caption" tone="red" numberOfLines={2}>
            {order.rejectReason}
          </AppText>
        )}
        {order.status === 'in_progress' && <SampleProgress order={order} />}
        {children}
      </View>
    </Card>
  );
}
