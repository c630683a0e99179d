import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useTheme } from '../../context/ThemeContext';
import { AmendmentNotice } from '../Amendment/AmendmentNotice';
import { AttachmentsCard } from '../Attachment/AttachmentsCard';
import { HerdSummaryCards } from './HerdSummaryCards';
import { ReportListRow } from './ReportListRow';
import { buildReportRows, findOnlySummary } from './reportRows';
import { ReportSummaryCard } from './ReportSummaryCard';
import { ResultFilter } from './ResultFilter';
import { isFlaggedSample } from './resultFlags';

// A report with more samples opens on its flagged ones, unless that could hide an untested result.
const MAX_UNFILTERED_SAMPLE_COUNT = 10;

const isFullyTested = ({ status, results }) =>
  status === 'final' && results.every(result => result.value !== null);

const renderRow = ({ item }) => <ReportListRow row={item} />;

/** The summary, comments, attachments and results of a `ReportDetail`, as one virtualised list. */
export function ReportContent({ report }) {
  const { tw } = useTheme();
  const { samples, comments } = report;
  const [isFilterSelected, setIsFilterSelected] = useState(
    samples.length > MAX_UNFILTERED_SAMPLE_COUNT &&
      samples.every(isFullyTested),
  );
  const hasFlags = samples.some(isFlaggedSample);
  const isFlaggedOnly = hasFlags && isFilterSelected;
  const rows = useMemo(
    () => buildReportRows(report, { isFlaggedOnly }),
    [report, isFlaggedOnly],
  );

  const header = (
    <View style={tw`gap-3`}>
      <AmendmentNotice report={report} />
      <ReportSummaryCard report={report} />
      {!findOnlySummary(report) && <HerdSummaryCards report={report} />}
      {comments !== '' && (
        <Notice>
          <AppText role="heading" variant="overline" tone="primary">
            Lab comments
          </AppText>
          <AppText selectable>{comments}</AppText>
        </Notice>
      )}
      {report.attachments.length > 0 && <AttachmentsCard report={report} />}
      {hasFlags && (
        <ResultFilter
          samples={samples}
          isFlaggedOnly={isFlaggedOnly}
          onChange={setIsFilterSelected}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      ListHeaderComponent={header}
      // Changing the filter must not scroll its chips out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw`p-4`}
    />
  );
}
