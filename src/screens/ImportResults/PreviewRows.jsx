import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FlagBadge } from '../../components/FlagBadge';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../context/ThemeContext';
import { joinDetails } from '../../utils/text';

/** @param {{value: import('../../api/generated/schemas').ImportValue}} props */
export function ValueRow({ value }) {
  const { tw } = useTheme();
  return (
    <Card role="listitem" style={tw`py-0`}>
      <ListRow
        title={joinDetails(`S${value.sampleIndex}`, value.animalRef)}
        subtitle={
          <>
            <AppText variant="caption" tone="muted">
              {joinDetails(value.analyteName, value.analysisName)}
            </AppText>
            {value.replacedValue !== null && (
              <AppText variant="caption" weight="semibold" tone="amber">
                {`Replaces ${value.replacedValue}`}
              </AppText>
            )}
          </>
        }
        trailing={
          <View style={tw`items-end gap-1`}>
            <AppText weight="bold">
              {`${value.value} ${value.unit}`.trim()}
            </AppText>
            <FlagBadge flag={value.flag} />
          </View>
        }
      />
    </Card>
  );
}

/** @param {{exclusion: import('../../api/generated/schemas').ImportExclusion}} props */
export function ExclusionRow({ exclusion }) {
  const { tw } = useTheme();
  const { lineNumber, subject, reason, isRefused } = exclusion;
  return (
    <Card role="listitem" style={tw`py-0`}>
      <ListRow
        title={joinDetails(`Line ${lineNumber}`, subject)}
        subtitle={reason}
        trailing={
          <Badge
            label={isRefused ? 'Refused' : 'Skipped'}
            tone={isRefused ? 'red' : 'muted'}
          />
        }
      />
    </Card>
  );
}
