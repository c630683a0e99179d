import { combineQueries } from '../../api/combineQueries';
import { useListFarmsQuery } from '../../api/farmsApi';
import { groupLinks, useListVetLinksQuery } from '../../api/vetLinksApi';
import { NoFarmsState } from '../../components/NoFarmsState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { InvitationCard } from './InvitationCard';
import { LinkedBusinessCard } from './LinkedBusinessCard';

export function BusinessesScreen() {
  const query = combineQueries(useListVetLinksQuery(), useListFarmsQuery());
  const pullToRefresh = usePullToRefresh(query.refetch);

  function renderContent([{ items: links }, { items: farms }]) {
    const { activeLinks, invitations } = groupLinks(links);
    return (
      <ScrollScreen {...pullToRefresh}>
        {links.length === 0 && <NoFarmsState />}
        {invitations.length > 0 && <SectionHeader title="Invitations" />}
        {invitations.map(link => (
          <InvitationCard key={link.id} link={link} />
        ))}
        {activeLinks.length > 0 && <SectionHeader title="Linked businesses" />}
        {activeLinks
          .sort((first, second) =>
            first.businessName.localeCompare(second.businessName),
          )
          .map(link => (
            <LinkedBusinessCard
              key={link.id}
              link={link}
              farms={farms.filter(farm => farm.businessId === link.businessId)}
            />
          ))}
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Businesses" />
      <QueryView query={query}>{renderContent}</QueryView>
    </Screen>
  );
}
