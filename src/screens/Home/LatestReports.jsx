import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { Fragment } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { ReportRow } from '../../components/ReportRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';

const EMPTY_MESSAGES = {
  client: 'They appear here when the lab publishes them.',
  vet: 'They appear here when a client shares them with you.',
};

export function LatestReports({ reports }) {
  const { tw } = useTheme();
  const { user } = useAuth();
  const navigation = useNavigation();
  const hasReports = reports.length > 0;
  return (
    <>
      <SectionHeader
        title="Latest reports"
        action={
          hasReports && {
            label: 'See all',
            onPress: () => navigation.navigate('Reports'),
          }
        }
      />
      <Card style={tw`py-0.5`}>
        {!hasReports && (
          <ListRow
            icon={FileText}
            title="No reports yet"
            subtitle={EMPTY_MESSAGES[user.role]}
          />
        )}
        {reports.map((report, index) => (
          <Fragment key={report.id}>
            {index > 0 && <Divider />}
            <ReportRow
              report={report}
              onPress={() =>
                navigation.navigate('Report', { reportId: report.id })
              }
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
