import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FlagBadge } from '../../components/FlagBadge';
import { useTheme } from '../../context/ThemeContext';
import { formatFlag } from '../../utils/labels';
import { joinDetails } from '../../utils/text';

function ValueLine({ label, children }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-baseline gap-2`}>
      <AppText variant="caption" tone="muted" style={tw`min-w-9`}>
        {label}
      </AppText>
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
        {children}
      </View>
    </View>
  );
}

/**
 * The previous flag has no badge, so that it cannot be mistaken for a current finding.
 * @param {{change: import('../../api/generated/schemas').ReportChange, numberOfLines?: number}} props
 */
export function ChangeRow({ change, numberOfLines }) {
  const { tw } = useTheme();
  const { sampleIndex, animalRef, label, previous, current } = change;
  return (
    <View accessible style={tw`gap-1`}>
      <View>
        <AppText weight="semibold">{label}</AppText>
        {Boolean(sampleIndex) && (
          <AppText variant="caption" tone="muted">
            {joinDetails(`S${sampleIndex}`, animalRef)}
          </AppText>
        )}
      </View>
      <ValueLine label="Was">
        <AppText tone="muted" numberOfLines={numberOfLines} style={tw`shrink`}>
          {joinDetails(
            previous.text,
            previous.flag && formatFlag(previous.flag),
          )}
        </AppText>
      </ValueLine>
      <ValueLine label="Now">
        <AppText
          weight="semibold"
          numberOfLines={numberOfLines}
          style={tw`shrink`}
        >
          {current.text}
        </AppText>
        <FlagBadge flag={current.flag} />
      </ValueLine>
    </View>
  );
}
