import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ScannerView } from '../../components/ScannerView';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../utils/text';
import { addScannedAnimal } from './sampleThunks';

const APPEARANCES = {
  idle: { tone: 'muted', icon: ScanLine, title: 'Ready' },
  added: { tone: 'green', icon: CircleCheck, title: 'Added' },
  repeated: { tone: 'amber', icon: Info, title: 'Already added' },
  refused: { tone: 'red', icon: CircleAlert, title: 'Not added' },
};
const INITIAL_RESULT = {
  status: 'idle',
  message: 'Scan in the order of your tubes.',
};

export function AnimalScanSheet({ sampleCount, onClose }) {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const [{ status, message }, setResult] = useState(INITIAL_RESULT);
  const appearance = APPEARANCES[status];
  // Notice announces a refusal itself.
  useAnnouncement(
    status === 'refused' ? null : `${appearance.title}. ${message}`,
  );

  return (
    <BottomSheet
      isVisible
      title="Scan animals"
      message={`${formatCount(sampleCount, 'sample')} added`}
      onClose={onClose}
      footer={
        <>
          <Notice {...appearance} message={message} />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <ScannerView
        hint="Point at a tag or barcode"
        onScan={code => setResult(dispatch(addScannedAnimal(code)))}
        style={tw`rounded-2xl`}
      />
    </BottomSheet>
  );
}
