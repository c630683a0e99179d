import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { SpeciesTile } from '../../components/SpeciesTile';
import { useTheme } from '../../context/ThemeContext';
import { useFarmScope } from '../../hooks/useFarmScope';
import { formatSpecies } from '../../utils/labels';
import { joinDetails } from '../../utils/text';

/** A row selects its business or farm in the switcher, and opens Home. */
export function LinkedBusinessCard({ link, farms }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const [, setScope] = useFarmScope();

  function openScope(farmId) {
    setScope({ businessId: link.businessId, farmId });
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <Card role="group" aria-label={link.businessName} style={tw`py-1`}>
      <ListRow
        icon={Building}
        title={link.businessName}
        subtitle={joinDetails(
          link.ownerName,
          link.autoShare
            ? 'Shares all new reports'
            : 'Chooses which reports to share',
        )}
        accessibilityHint="Switches Home to this business"
        onPress={() => openScope(null)}
      />
      <Divider />
      {farms.map(farm => (
        <ListRow
          key={farm.id}
          leading={<SpeciesTile species={farm.species[0]} size={36} />}
          title={farm.name}
          subtitle={joinDetails(
            farm.species.map(formatSpecies).join(', '),
            farm.regCode,
          )}
          accessibilityHint="Switches Home to this farm"
          onPress={() => openScope(farm.id)}
          style={tw`pl-2`}
        />
      ))}
    </Card>
  );
}
