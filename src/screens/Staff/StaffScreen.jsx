import Plus from 'lucide-react-native/icons/plus';
import { useListStaffQuery } from '../../api/staffApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { StaffCard } from './StaffCard';

export function StaffScreen({ navigation }) {
  const query = useListStaffQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const isOffline = useIsOffline();

  function renderContent({ items: members }) {
    const activeMembers = members.filter(member => member.active);
    const inactiveMembers = members.filter(member => !member.active);
    return (
      <>
        <ScrollScreen {...pullToRefresh}>
          {[...activeMembers, ...inactiveMembers].map(member => (
            <StaffCard key={member.id} member={member} />
          ))}
          {activeMembers.length === 1 && (
            <Notice message="Yours is the lab’s only active account. Add a colleague so that work can go on without you." />
          )}
        </ScrollScreen>
        <ActionBar note={isOffline && 'Changes need a connection.'}>
          <Button
            label="Add colleague"
            icon={Plus}
            isDisabled={isOffline}
            onPress={() => navigation.navigate('AddStaff')}
          />
        </ActionBar>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Staff" />
      <QueryView query={query}>{renderContent}</QueryView>
    </Screen>
  );
}
