import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { useTheme } from '../../context/ThemeContext';
import { ResultRow } from './ResultRow';
import { SampleRow } from './SampleRow';

function RowContent({ row }) {
  const { tw } = useTheme();
  switch (row.type) {
    case 'analysis':
      return (
        <AppText role="heading" variant="overline" style={tw`pt-3`}>
          {row.name}
        </AppText>
      );
    case 'result':
      return <ResultRow result={row.result} />;
    default:
      return (
        <SampleRow sample={row.sample} isCompact={row.type === 'herdSample'} />
      );
  }
}

/** Draws one row of `buildReportRows` with its slice of the surrounding card. */
export function ReportListRow({ row }) {
  const { tw } = useTheme();
  return (
    <View style={row.isFirst && tw`pt-3`}>
      <View
        style={tw.style(
          'border-l border-r border-border bg-card px-4',
          row.isFirst && 'rounded-t-2xl border-t pt-1',
          row.isLast && 'rounded-b-2xl border-b pb-1',
        )}
      >
        {row.hasDivider && <Divider />}
        <RowContent row={row} />
      </View>
    </View>
  );
}
