import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { groupLinks, useListVetLinksQuery } from '../../api/vetLinksApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { InviteSheet } from './InviteSheet';
import { VetLinkCard } from './VetLinkCard';

export function VeterinariansScreen() {
  const query = useListVetLinksQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const isOffline = useIsOffline();
  const [isInviteVisible, setIsInviteVisible] = useState(false);

  function renderContent({ items: links }) {
    const { activeLinks, invitations } = groupLinks(links);
    return (
      <>
        <ScrollScreen {...pullToRefresh}>
          {links.length === 0 && (
            <EmptyState
              icon={Stethoscope}
              title="No veterinarians yet"
              message="Invite your veterinarian and they can order for you. You approve each order and choose which reports they see."
            />
          )}
          {[...activeLinks, ...invitations].map(link => (
            <VetLinkCard key={link.id} link={link} />
          ))}
        </ScrollScreen>
        <ActionBar note={isOffline && 'Changes need a connection.'}>
          <Button
            label="Invite veterinarian"
            icon={Plus}
            isDisabled={isOffline}
            onPress={() => setIsInviteVisible(true)}
          />
        </ActionBar>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Veterinarians" />
      <QueryView query={query}>{renderContent}</QueryView>
      <InviteSheet
        isVisible={isInviteVisible}
        onClose={() => setIsInviteVisible(false)}
      />
    </Screen>
  );
}
