import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FindingBadge } from '../../components/FindingBadge';
import { SpeciesTile } from '../../components/SpeciesTile';
import { useTheme } from '../../context/ThemeContext';
import { formatDateTime } from '../../utils/dates';
import { formatSampleType, formatSpecies } from '../../utils/labels';
import { formatCount, joinDetails } from '../../utils/text';
import { FarmTrendLink } from '../History/FarmTrendLink';
import { HerdSummary } from './HerdSummary';
import { findOnlySummary } from './reportRows';

function getStatusBadge({ status, revisionNumber, isSuperseded }) {
  if (isSuperseded) {
    return { label: 'Superseded', tone: 'red', icon: TriangleAlert };
  }
  if (status === 'draft') {
    return { label: 'Draft', tone: 'amber', icon: Pencil };
  }
  return revisionNumber > 1
    ? { label: 'Amended', tone: 'amber', icon: Pencil }
    : { label: 'Final', tone: 'green', icon: CircleCheck };
}

function describeSubject({ samples, analyses, farmName, orderCode }) {
  if (samples.length === 1) {
    const [{ animalRef, species, sampleType, code }] = samples;
    return {
      title: animalRef,
      subtitle: joinDetails(
        formatSpecies(species),
        formatSampleType(sampleType),
        farmName,
      ),
      code,
    };
  }
  const sampleCount = formatCount(samples.length, 'sample');
  return analyses.length === 1
    ? {
        title: analyses[0].name,
        subtitle: joinDetails(farmName, sampleCount),
        code: orderCode,
      }
    : {
        title: farmName,
        subtitle: joinDetails(
          sampleCount,
          formatCount(analyses.length, 'analysis', 'analyses'),
        ),
        code: orderCode,
      };
}

/** @param {{report: object, hasFinding?: boolean}} props A single-analyte herd test shows its counts instead of the finding. */
export function ReportSummaryCard({
  report,
  hasFinding = report.samples.length > 1,
}) {
  const { tw } = useTheme();
  const { title, subtitle, code } = describeSubject(report);
  const summary = findOnlySummary(report);
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row gap-3`}>
        <SpeciesTile species={report.headline.species} />
        <View
          style={tw`flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1`}
        >
          <View style={tw`shrink grow basis-36`}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText variant="caption" tone="muted">
              {subtitle}
            </AppText>
          </View>
          <Badge {...getStatusBadge(report)} />
        </View>
      </View>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <AppText variant="caption" tone="muted" isMono selectable>
          {code}
        </AppText>
        {report.status === 'published' && (
          <AppText variant="caption" tone="muted">
            {formatDateTime(report.publishedAt)}
          </AppText>
        )}
      </View>
      {hasFinding && summary?.analytes.length !== 1 && (
        <FindingBadge
          finding={report.headline.finding}
          style={tw`self-start`}
        />
      )}
      {summary && (
        <>
          <HerdSummary summary={summary} />
          <FarmTrendLink
            report={report}
            analysisCode={summary.analysisCode}
            style={tw`-my-2`}
          />
        </>
      )}
    </Card>
  );
}
