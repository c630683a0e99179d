import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/AppText';
import { OrderCard } from '../../components/OrderCard';
import { formatCount, joinDetails } from '../../utils/text';
import { AmendingBadge } from '../Amendment/AmendingBadge';
import { formatOrderDeadline } from '../LabOrder/formatOrderDeadline';
import { OverdueBadge } from './OverdueBadge';

function renderBadge({ status, isOverdue }) {
  // A delivered order is in the worklist only during an amendment.
  if (status === 'delivered') {
    return <AmendingBadge />;
  }
  return isOverdue ? <OverdueBadge /> : undefined;
}

/** @param {{order: import('../../api/generated/schemas').WorklistOrder}} props */
export function WorklistCard({ order }) {
  const navigation = useNavigation();
  return (
    <OrderCard
      order={order}
      details={joinDetails(
        formatCount(order.sampleCount, 'sample'),
        formatOrderDeadline(order),
      )}
      badge={renderBadge(order)}
      onPress={() => navigation.navigate('LabOrder', { orderId: order.id })}
    >
      <AppText variant="caption" numberOfLines={2}>
        {order.analyses.map(analysis => analysis.name).join(', ')}
      </AppText>
    </OrderCard>
  );
}
