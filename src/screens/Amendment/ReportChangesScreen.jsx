import { skipToken } from '@reduxjs/toolkit/query';
import { FlashList } from '@shopify/flash-list';
import { useGetReportRevisionQuery } from '../../api/amendmentsApi';
import { useGetReportPreviewQuery } from '../../api/publicationApi';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTheme } from '../../context/ThemeContext';
import { formatCount, joinDetails } from '../../utils/text';
import { ChangeRow } from './ChangeRow';

/** Route params: `{ reportId, revisionNumber }`, or `{ draftOrderId }` for the lab's preview. */
export function ReportChangesScreen({ route }) {
  const { tw } = useTheme();
  const { draftOrderId, ...revision } = route.params;
  const previewQuery = useGetReportPreviewQuery(draftOrderId ?? skipToken);
  const revisionQuery = useGetReportRevisionQuery(
    draftOrderId ? skipToken : revision,
  );

  const renderChange = ({ item }) => (
    <Card style={tw`mb-2`}>
      <ChangeRow change={item} />
    </Card>
  );

  return (
    <Screen>
      <ScreenHeader title="What changed" />
      <QueryView query={draftOrderId ? previewQuery : revisionQuery}>
        {({ orderCode, revisionNumber, changes }) => (
          <FlashList
            data={changes}
            renderItem={renderChange}
            ListHeaderComponent={
              <AppText variant="caption" tone="muted" style={tw`pb-3`}>
                {joinDetails(
                  orderCode,
                  `${formatCount(changes.length, 'change')} since revision ${revisionNumber - 1}`,
                )}
              </AppText>
            }
            contentContainerStyle={tw`p-4 pb-12`}
          />
        )}
      </QueryView>
    </Screen>
  );
}
