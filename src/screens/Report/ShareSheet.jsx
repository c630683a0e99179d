import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { normalizeError } from '../../api/errors';
import { useListSharesQuery } from '../../api/reportSharesApi';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { SkeletonList } from '../../components/SkeletonList';
import { useIsOffline } from '../../hooks/useIsOffline';
import { VetShareRow } from './VetShareRow';

export const OFFLINE_NOTE = 'Sharing needs a connection.';

function ShareList({ reportId, isDraft, shares, onOpenVeterinarians }) {
  if (shares.length === 0) {
    return (
      <>
        <AppText tone="muted">
          No veterinarian is linked to your business yet. You can share this
          report once one accepts your invitation.
        </AppText>
        <Button label="Invite a veterinarian" onPress={onOpenVeterinarians} />
      </>
    );
  }
  return (
    <View>
      <AppText tone="muted">
        {isDraft
          ? 'Choose who can read any provisional results now, and the report once it is published.'
          : 'Choose who can read this report and its PDF. You can change this at any time.'}
      </AppText>
      {shares.map((share, index) => (
        <View key={share.vetUserId}>
          {index > 0 && <Divider />}
          <VetShareRow
            reportId={reportId}
            share={share}
            isDraft={isDraft}
            onOpenVeterinarians={onOpenVeterinarians}
          />
        </View>
      ))}
    </View>
  );
}

/** Mounted while it is open, so that each opening loads the current shares. */
export function ShareSheet({ reportId, isDraft = false, onClose }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { currentData, error, isFetching, refetch } =
    useListSharesQuery(reportId);

  function openVeterinarians() {
    onClose();
    navigation.navigate('Veterinarians');
  }

  return (
    <BottomSheet isVisible title="Share with veterinarian" onClose={onClose}>
      {isOffline && (
        <Notice tone="amber" icon={CloudOff} message={OFFLINE_NOTE} />
      )}
      {!isOffline && error && !isFetching && (
        <Notice
          tone="red"
          message={normalizeError(error).reason}
          action={{ label: 'Retry', onPress: () => refetch() }}
        />
      )}
      {currentData ? (
        <ShareList
          reportId={reportId}
          shares={currentData.items}
          isDraft={isDraft}
          onOpenVeterinarians={openVeterinarians}
        />
      ) : (
        isFetching && <SkeletonList count={1} />
      )}
    </BottomSheet>
  );
}
