import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Printer from 'lucide-react-native/icons/printer';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { usePrintLabels } from '../../hooks/usePrintLabels';
import { isOrderStopped } from '../../utils/orderStatus';

export function LabOrderMenu({ order }) {
  const navigation = useNavigation();
  const printLabels = usePrintLabels();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        size={48}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        title={order.code}
        actions={[
          {
            label: 'Chain of custody',
            icon: Route,
            onPress: () =>
              navigation.navigate('Custody', { orderId: order.id }),
          },
          !isOrderStopped(order.status) && {
            label: 'Print labels',
            icon: Printer,
            onPress: () => printLabels(order),
          },
        ]}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
