import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { formatRelativeDay } from '../utils/dates';
import { joinDetails } from '../utils/text';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { FindingBadge } from './FindingBadge';
import { SpeciesTile } from './SpeciesTile';
import { Touchable } from './Touchable';

/**
 * A row without horizontal padding, for a Card.
 * @param {object} props
 * @param {object} props.report A `ReportSummary`.
 * @param {() => void} props.onPress
 * @param {boolean} [props.hasOrderCode] Also names the farm of a single animal.
 * @param {import('react').ReactNode} [props.children] Further lines; nothing pressable.
 */
export function ReportRow({ report, onPress, hasOrderCode = false, children }) {
  const { tw } = useTheme();
  const { headline } = report;
  return (
    <Touchable onPress={onPress} style={tw`flex-row gap-3 py-3`}>
      <SpeciesTile species={headline.species} />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-0.5`}>
          <AppText weight="semibold" style={tw`shrink grow`}>
            {headline.animalRef ?? report.farmName}
          </AppText>
          <View style={tw`max-w-full flex-row flex-wrap gap-x-2 gap-y-0.5`}>
            {report.revisionNumber > 1 && (
              <Badge label="Amended" tone="amber" icon={Pencil} />
            )}
            <FindingBadge finding={headline.finding} />
          </View>
        </View>
        {hasOrderCode && headline.animalRef !== null && (
          <AppText variant="caption" tone="muted">
            {report.farmName}
          </AppText>
        )}
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {joinDetails(
            report.analyses.map(analysis => analysis.name).join(', '),
            !hasOrderCode && formatRelativeDay(report.publishedAt),
          )}
        </AppText>
        {hasOrderCode && (
          <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
            <AppText variant="caption" tone="muted" isMono>
              {report.orderCode}
            </AppText>
            <AppText variant="caption" tone="muted">
              {formatRelativeDay(report.publishedAt)}
            </AppText>
          </View>
        )}
        {children}
      </View>
    </Touchable>
  );
}
