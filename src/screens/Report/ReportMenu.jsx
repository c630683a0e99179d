import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRemoteFileShare } from '../Document/useRemoteFileShare';

const CSV_FILE_TYPE = { mimeType: 'text/csv', label: 'results' };

function buildCsvRequest({ id, businessId, orderCode }) {
  return {
    url: `/reports/${id}/csv`,
    path: `${businessId}/reports/${id}/${orderCode}.csv`,
  };
}

export function ReportMenu({ report }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [shareCsv, { isLoading }] = useRemoteFileShare(CSV_FILE_TYPE);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        size={48}
        isLoading={isLoading}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={report.orderCode}
        actions={[
          {
            label: 'Export results (CSV)',
            icon: FileSpreadsheet,
            subtitle: isOffline && 'Exporting needs a connection.',
            isDisabled: isOffline,
            onPress: () => shareCsv(buildCsvRequest(report)),
          },
          {
            label: 'Chain of custody',
            icon: Route,
            onPress: () =>
              navigation.navigate('Custody', { orderId: report.orderId }),
          },
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
