import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTheme } from '../../context/ThemeContext';
import { OrderWorklist } from './OrderWorklist';

/** Route params: `{ analysisCode, analysisName }`. */
export function AnalysisOrdersScreen({ route }) {
  const { tw } = useTheme();
  const { analysisCode, analysisName } = route.params;
  return (
    <Screen>
      <ScreenHeader title="Orders waiting">
        <AppText weight="semibold" style={tw`text-center`}>
          {analysisName}
        </AppText>
      </ScreenHeader>
      <OrderWorklist stage="testing" analysisCode={analysisCode} />
    </Screen>
  );
}
