import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useTheme } from '../../context/ThemeContext';
import { LabSearchButton } from '../Search/LabSearchButton';
import { AnalysisWorklist } from './AnalysisWorklist';
import { OrderWorklist } from './OrderWorklist';
import { WORK_STAGES } from './workStages';

/** Route params: `{ stage }`, optional. */
export function WorklistScreen({ navigation, route }) {
  const { tw } = useTheme();
  const stage = route.params?.stage ?? 'testing';
  const [isByAnalysis, setIsByAnalysis] = useState(false);
  const canGroup = stage === 'testing';

  return (
    <Screen>
      <TabHeader title="Worklist" right={<LabSearchButton />}>
        <ChipRow>
          {Object.entries(WORK_STAGES).map(([value, { label }]) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === stage}
              onPress={() => navigation.setParams({ stage: value })}
            />
          ))}
        </ChipRow>
        {canGroup && (
          <Button
            label={isByAnalysis ? 'Show by order' : 'Show by analysis'}
            icon={isByAnalysis ? ClipboardList : FlaskConical}
            variant="link"
            style={tw`-mb-2.5 -mt-1.5 min-h-12 self-start`}
            onPress={() => setIsByAnalysis(!isByAnalysis)}
          />
        )}
      </TabHeader>
      {canGroup && isByAnalysis ? (
        <AnalysisWorklist />
      ) : (
        <OrderWorklist stage={stage} />
      )}
    </Screen>
  );
}
