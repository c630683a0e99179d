import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCloseSampleAsNotTestedMutation } from '../../api/resultsApi';
import { useTheme } from '../../context/ThemeContext';
import { SampleReasonButton } from './SampleReasonButton';

const SUGGESTIONS = [
  'Never arrived',
  'Leaked in transit',
  'Not enough sample',
  'Haemolysed',
  'Wrong tube',
];

export function CloseSampleButton({ sheet }) {
  const { tw } = useTheme();
  return (
    <SampleReasonButton
      sheet={sheet}
      mutation={useCloseSampleAsNotTestedMutation()}
      label="Sample cannot be tested"
      icon={TriangleAlert}
      variant="link"
      style={tw`min-h-12 self-start`}
      reasonSheetProps={{
        title: `Why can’t S${sheet.sample.index} be tested?`,
        message:
          'The customer sees this reason, and no results for this sample.',
        suggestions: SUGGESTIONS,
        submitLabel: 'Close as not tested',
      }}
    />
  );
}
