import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Printer from 'lucide-react-native/icons/printer';
import Repeat from 'lucide-react-native/icons/repeat';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOrderAgain } from '../../hooks/useOrderAgain';
import { usePrintLabels } from '../../hooks/usePrintLabels';
import { isOrderStopped } from '../../utils/orderStatus';
import { OFFLINE_NOTE, ShareSheet } from '../Report/ShareSheet';
import { CANCEL_OFFLINE_NOTE, CancelOrderSheet } from './CancelOrderSheet';

export function OrderMenu({ order }) {
  const isOffline = useIsOffline();
  const orderAgain = useOrderAgain();
  const printLabels = usePrintLabels();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const disableOffline = subtitle =>
    isOffline && { isDisabled: true, subtitle };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        size={48}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={order.code}
        actions={[
          {
            label: 'Order again',
            icon: Repeat,
            onPress: () => orderAgain(order),
          },
          !isOrderStopped(order.status) && {
            label: 'Print labels',
            icon: Printer,
            onPress: () => printLabels(order),
          },
          order.draftReportId && {
            label: 'Share with veterinarian',
            icon: Stethoscope,
            subtitle: 'See and change who can read the results',
            onPress: () => setOpenSheet('share'),
            ...disableOffline(OFFLINE_NOTE),
          },
          order.canCancel && {
            label: 'Cancel order',
            icon: CircleX,
            isDestructive: true,
            onPress: () => setOpenSheet('cancel'),
            ...disableOffline(CANCEL_OFFLINE_NOTE),
          },
        ]}
        onClose={closeSheet}
      />
      {openSheet === 'share' && order.draftReportId && (
        <ShareSheet
          reportId={order.draftReportId}
          isDraft
          onClose={closeSheet}
        />
      )}
      <CancelOrderSheet
        order={order}
        isVisible={openSheet === 'cancel'}
        onClose={closeSheet}
      />
    </>
  );
}
