import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { OrderStatusBadge } from '../../components/OrderStatusBadge';
import { SectionHeader } from '../../components/SectionHeader';
import { useTheme } from '../../context/ThemeContext';
import { formatShortDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { AmendingBadge } from '../Amendment/AmendingBadge';
import { OpenAmendmentNotice } from '../Amendment/OpenAmendmentNotice';
import { StartAmendmentButton } from '../Amendment/StartAmendmentButton';
import { BulkEntryButtons } from './BulkEntryButtons';
import { formatOrderDeadline } from './formatOrderDeadline';
import { findNextOpenSample } from './labSamples';

function DetailRow({ label, value }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-x-3`}>
      <AppText tone="muted" style={tw`min-w-22`}>
        {label}
      </AppText>
      <AppText weight="medium" style={tw`shrink grow basis-36`}>
        {value}
      </AppText>
    </View>
  );
}

export function LabOrderSummary({ order }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-3 pb-3`}>
      <Card style={tw`gap-2`}>
        <View style={tw`gap-0.5`}>
          <View
            style={tw`flex-row flex-wrap items-center justify-between gap-2`}
          >
            <AppText variant="heading" isMono>
              {order.code}
            </AppText>
            {order.amendmentReason ? (
              <AmendingBadge />
            ) : (
              <OrderStatusBadge status={order.status} />
            )}
          </View>
          <AppText variant="caption" tone="muted">
            {joinDetails(
              formatCount(order.sampleCount, 'sample'),
              formatOrderDeadline(order),
            )}
          </AppText>
        </View>
        <Divider style={tw`my-1`} />
        <DetailRow label="Customer" value={order.businessName} />
        <DetailRow label="Farm or site" value={order.farmName} />
        <DetailRow
          label="Ordered by"
          value={joinDetails(
            order.createdByName,
            formatShortDate(order.createdAt),
          )}
        />
        <DetailRow
          label="Analyses"
          value={order.analyses.map(analysis => analysis.name).join(', ')}
        />
      </Card>
      {order.status === 'delivered' &&
        (order.amendmentReason ? (
          <OpenAmendmentNotice order={order} />
        ) : (
          <StartAmendmentButton order={order} />
        ))}
      {order.status !== 'delivered' && order.receiveRefusal && (
        <Notice
          tone="amber"
          icon={TriangleAlert}
          message={order.receiveRefusal}
        />
      )}
      {order.notes !== '' && (
        <Notice title="Customer’s notes" message={order.notes} />
      )}
      {!order.editRefusal && findNextOpenSample(order.samples) && (
        <BulkEntryButtons order={order} />
      )}
      <SectionHeader title="Samples" />
    </View>
  );
}
