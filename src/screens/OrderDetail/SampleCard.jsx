import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { formatSampleType, formatSpecies } from '../../utils/labels';
import { joinDetails } from '../../utils/text';
import { ProvisionalResults } from './ProvisionalResults';
import { describeSampleStatus } from './sampleStatus';

function listSampleAnalyses({ analysisCodes, results = [] }, orderAnalyses) {
  return analysisCodes.map(code => ({
    ...orderAnalyses.find(analysis => analysis.code === code),
    results: results.filter(result => result.analysisCode === code),
  }));
}

export function SampleCard({ sample, order }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { badge, note } = describeSampleStatus(sample, order.status);
  const analyses = listSampleAnalyses(sample, order.analyses);
  const reportedAnalyses = analyses.filter(({ results }) => results.length > 0);

  return (
    <Card
      role="group"
      aria-label={`Sample ${sample.code}`}
      style={tw`mt-3 gap-2 py-3.5`}
    >
      <Touchable
        accessibilityHint="Opens the chain of custody"
        onPress={() =>
          navigation.navigate('Custody', {
            orderId: order.id,
            sampleIndex: sample.index,
          })
        }
        style={tw`gap-0.5 pr-6`}
      >
        <View style={tw`flex-row flex-wrap items-start gap-x-2`}>
          <AppText weight="semibold" style={tw`shrink grow basis-24 pt-px`}>
            {sample.animalRef}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        <AppText variant="caption" tone="muted" isMono>
          {sample.code}
        </AppText>
        <AppText variant="caption" tone="muted">
          {joinDetails(
            formatSpecies(sample.species),
            formatSampleType(sample.sampleType),
            reportedAnalyses.length === 0 &&
              analyses.map(({ name }) => name).join(', '),
          )}
        </AppText>
        {Boolean(note) && (
          <AppText variant="caption" weight="semibold" tone="amber">
            {note}
          </AppText>
        )}
        <View style={tw`absolute inset-y-0 -right-1 justify-center`}>
          <Icon icon={ChevronRight} tone="muted" size={18} />
        </View>
      </Touchable>
      {Boolean(sample.withdrawalReason) && (
        <Notice
          tone="amber"
          icon={Undo2}
          title="Provisional results withdrawn"
          message={sample.withdrawalReason}
          style={tw`rounded-xl p-3`}
        />
      )}
      {reportedAnalyses.map(({ code, name, results }) => (
        <ProvisionalResults key={code} analysisName={name} results={results} />
      ))}
    </Card>
  );
}
