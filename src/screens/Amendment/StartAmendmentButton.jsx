import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { useStartAmendmentMutation } from '../../api/amendmentsApi';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ReasonSheet } from '../../components/ReasonSheet';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

const SUGGESTIONS = [
  'Transcription error',
  'Test repeated',
  'Wrong animal ID',
  'Sample arrived late',
];

/** @param {{order: object}} props A delivered `LabOrder`. */
export function StartAmendmentButton({ order }) {
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = () => setIsVisible(false);
  const [startAmendment, { isLoading, error }] = useMutationRunner(
    useStartAmendmentMutation(),
    { onSuccess: closeSheet, onError: ({ status }) => status !== 409 },
  );
  return (
    <View style={tw`gap-1`}>
      <Button
        label="Amend report"
        icon={Pencil}
        variant="secondary"
        size="medium"
        isDisabled={isOffline}
        onPress={() => setIsVisible(true)}
      />
      {isOffline && (
        <AppText variant="caption" tone="muted">
          Amending needs a connection.
        </AppText>
      )}
      <ReasonSheet
        isVisible={isVisible}
        title="Why amend this report?"
        message="Readers see this reason once you publish the amendment. Until then they see the current report."
        suggestions={SUGGESTIONS}
        submitLabel="Start amendment"
        isDestructive={false}
        isLoading={isLoading}
        error={error?.reason}
        onSubmit={reason => startAmendment({ orderId: order.id, reason })}
        onClose={closeSheet}
      />
    </View>
  );
}
