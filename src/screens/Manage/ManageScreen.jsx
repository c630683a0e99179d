import Newspaper from 'lucide-react-native/icons/newspaper';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import Users from 'lucide-react-native/icons/users';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TabHeader } from '../../components/TabHeader';
import { useTheme } from '../../context/ThemeContext';

export function ManageScreen({ navigation }) {
  const { tw } = useTheme();

  return (
    <Screen>
      <TabHeader title="Manage" />
      <ScrollScreen>
        <Card style={tw`py-1`}>
          <ListRow
            icon={Newspaper}
            title="News"
            subtitle="Write and publish updates"
            onPress={() => navigation.navigate('NewsAdmin')}
          />
          <Divider />
          <ListRow
            icon={TestTubes}
            title="Catalogue"
            subtitle="Analyses and reference ranges"
            onPress={() => navigation.navigate('Catalogue')}
          />
          <Divider />
          <ListRow
            icon={Users}
            title="Staff"
            subtitle="Who can sign in for the lab"
            onPress={() => navigation.navigate('Staff')}
          />
        </Card>
      </ScrollScreen>
    </Screen>
  );
}
