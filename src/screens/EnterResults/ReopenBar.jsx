import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useReopenSampleMutation } from '../../api/resultsApi';
import { ActionBar } from '../../components/ActionBar';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SampleReasonButton } from './SampleReasonButton';

export function ReopenBar({ sheet }) {
  const isOffline = useIsOffline();
  const mutation = useReopenSampleMutation();
  const { index, status } = sheet.sample;
  return (
    <ActionBar note={isOffline && 'Connect to reopen this sample'}>
      <SampleReasonButton
        sheet={sheet}
        mutation={mutation}
        label="Reopen sample"
        icon={RotateCcw}
        variant="secondary"
        reasonSheetProps={{
          title: `Why reopen S${index}?`,
          message:
            status === 'final'
              ? 'Any provisional results are withdrawn, and the customer sees this reason.'
              : 'The sample goes back on the worklist.',
          suggestions:
            status === 'final'
              ? ['Value entered incorrectly', 'Repeating the test']
              : ['Closed by mistake'],
          submitLabel: 'Reopen',
        }}
      />
    </ActionBar>
  );
}
