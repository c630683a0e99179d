import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FlagBadge } from '../../components/FlagBadge';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { formatDate } from '../../utils/dates';
import { getValueTone } from '../Report/resultFlags';
import { formatReference, hasDistinctValue } from '../Report/resultText';
import { formatValue, groupByUnit } from './analyteSeries';
import { HistoryChart } from './HistoryChart';

function LatestValue({ point }) {
  const { tw } = useTheme();
  const isNumber = point.numericValue !== null;
  return (
    <View accessible style={tw`flex-row flex-wrap items-center gap-x-3`}>
      <View style={tw`shrink grow`}>
        <AppText variant="caption" tone="muted">
          {`Latest, ${formatDate(point.time)}`}
        </AppText>
        <AppText
          variant={isNumber ? 'display' : 'heading'}
          tone={getValueTone(point)}
        >
          {point.value}
          {isNumber && (
            <AppText variant="caption" tone="muted">{` ${point.unit}`}</AppText>
          )}
        </AppText>
      </View>
      <View>{hasDistinctValue(point) && <FlagBadge flag={point.flag} />}</View>
    </View>
  );
}

/** The reference has a line of its own, so that it does not wrap between "≤" and its number. */
function describePoint(point) {
  const reference = point.numericValue !== null && formatReference(point);
  return [formatDate(point.time), reference].filter(Boolean).join('\n');
}

function ValueList({ points }) {
  return (
    <View>
      {[...points].reverse().map(point => (
        <View key={point.sampleId}>
          <Divider />
          <ListRow
            accessible
            title={formatValue(point)}
            subtitle={describePoint(point)}
            trailing={<FlagBadge flag={point.flag} />}
          />
        </View>
      ))}
    </View>
  );
}

/** One chart per unit. The list of values is always shown when a chart cannot hold all of them. */
export function AnalyteCard({ series: { points, analysisName } }) {
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const unitGroups = groupByUnit(points);
  const hasWords = points.some(point => point.numericValue === null);
  return (
    <Card style={tw`gap-2 pb-1`}>
      <AppText role="heading" variant="overline">
        {analysisName}
      </AppText>
      <LatestValue point={points[points.length - 1]} />
      {unitGroups.map(group => (
        <View key={group[0].unit} style={tw`gap-1`}>
          {(unitGroups.length > 1 || hasWords) && (
            <AppText variant="caption" weight="semibold" style={tw`pt-2`}>
              {group[0].unit
                ? `Values in ${group[0].unit}`
                : 'Values without a unit'}
            </AppText>
          )}
          <HistoryChart points={group} />
        </View>
      ))}
      {!hasWords && (
        <Button
          variant="link"
          label={isExpanded ? 'Hide values' : 'Show values'}
          aria-expanded={isExpanded}
          style={tw`-mt-1 self-start`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(hasWords || isExpanded) && <ValueList points={points} />}
    </Card>
  );
}
