import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FindingBadge } from '../../components/FindingBadge';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

/** The reports behind a history or trend. Each has a `finding`, and may have a `note`. */
export function SourceReports({ reports, isTruncated }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { user } = useAuth();
  const notes = [
    'Dates are when the lab received the samples.',
    user.role === 'vet' && 'Only reports shared with you are included.',
    isTruncated &&
      `Showing the latest ${formatCount(reports.length, 'report')}.`,
  ];
  return (
    <>
      <SectionHeader title="Reports" />
      <Card style={tw`py-0`}>
        {reports.map(({ reportId, ...report }, index) => (
          <View key={reportId}>
            {index > 0 && <Divider />}
            <ListRow
              title={formatDate(report.receivedAt)}
              subtitle={
                <>
                  <AppText variant="caption" tone="muted" isMono>
                    {report.orderCode}
                  </AppText>
                  {Boolean(report.note) && (
                    <AppText variant="caption" tone="muted">
                      {report.note}
                    </AppText>
                  )}
                  {report.revisionNumber > 1 && (
                    <AppText variant="caption" tone="amber">
                      Amended
                    </AppText>
                  )}
                </>
              }
              trailing={<FindingBadge finding={report.finding} />}
              onPress={() => navigation.push('Report', { reportId })}
            />
          </View>
        ))}
      </Card>
      <AppText variant="caption" tone="muted" style={tw`px-0.5`}>
        {notes.filter(Boolean).join(' ')}
      </AppText>
    </>
  );
}
