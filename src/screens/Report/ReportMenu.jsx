import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { useExportResults } from '../../hooks/useExportResults';

export function ReportMenu({ report }) {
  const navigation = useNavigation();
  const exportResults = useExportResults();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        size={48}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={report.orderCode}
        actions={[
          {
            label: 'Export results (CSV)',
            icon: FileSpreadsheet,
            onPress: () => exportResults(report),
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
