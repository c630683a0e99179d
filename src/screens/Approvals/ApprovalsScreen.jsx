import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useListOrdersInfiniteQuery } from '../../api/ordersApi';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ApprovalCard } from './ApprovalCard';
import { DecisionSheets } from './DecisionSheets';

export function ApprovalsScreen({ navigation }) {
  const query = useListOrdersInfiniteQuery({ status: 'awaiting_approval' });
  const [decision, setDecision] = useState(null);

  return (
    <Screen>
      <ScreenHeader title="Approvals" />
      <PagedList
        query={query}
        renderItem={({ item: order }) => (
          <ApprovalCard
            order={order}
            onOpen={() =>
              navigation.navigate('OrderDetail', { orderId: order.id })
            }
            onDecide={action => setDecision({ order, action })}
          />
        )}
        empty={
          <EmptyState
            icon={UserCheck}
            title="Nothing to approve"
            message="Orders that your veterinarian places wait here until you approve or reject them."
            action={{
              label: 'Your veterinarians',
              variant: 'secondary',
              onPress: () => navigation.navigate('Veterinarians'),
            }}
          />
        }
      />
      {decision && (
        <DecisionSheets
          key={decision.order.id}
          decision={decision}
          onClose={() => setDecision({ ...decision, action: null })}
        />
      )}
    </Screen>
  );
}
