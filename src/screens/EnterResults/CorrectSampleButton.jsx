import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { CorrectSampleSheet } from '../Receive/CorrectSampleSheet';

export function CorrectSampleButton({ sheet, draftStore }) {
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const [isVisible, setIsVisible] = useState(false);

  // A new species rewrites the saved results, which would outdate a draft's version.
  async function handlePress() {
    await draftStore.saveAll();
    setIsVisible(true);
  }

  return (
    <>
      <Button
        label="Correct sample"
        icon={Pencil}
        variant="link"
        isDisabled={isOffline}
        style={tw`min-h-12 self-start`}
        onPress={handlePress}
      />
      <CorrectSampleSheet
        sample={sheet.sample}
        orderId={sheet.orderId}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}
