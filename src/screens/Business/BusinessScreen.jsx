import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { useListBusinessesQuery } from '../../api/businessesApi';
import { combineQueries } from '../../api/combineQueries';
import { useListFarmsQuery } from '../../api/farmsApi';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { SpeciesTile } from '../../components/SpeciesTile';
import { useTheme } from '../../context/ThemeContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { formatSpecies } from '../../utils/labels';
import { joinDetails } from '../../utils/text';

function FarmRow({ farm, onPress }) {
  return (
    <ListRow
      leading={<SpeciesTile species={farm.species[0]} />}
      title={farm.name}
      subtitle={joinDetails(
        farm.species.map(formatSpecies).join(', '),
        farm.regCode,
      )}
      accessibilityHint="Edits the farm or site"
      onPress={onPress}
    />
  );
}

/** A client reaches this screen with exactly one business, which has at least one farm. */
export function BusinessScreen({ navigation }) {
  const { tw } = useTheme();
  const query = combineQueries(useListBusinessesQuery(), useListFarmsQuery());
  const pullToRefresh = usePullToRefresh(query.refetch);

  function renderContent([businessList, farmList]) {
    const [business] = businessList.items;
    return (
      <>
        <ScrollScreen {...pullToRefresh}>
          <Card style={tw`py-1`}>
            <ListRow
              icon={Building}
              title={business.name}
              subtitle={
                business.taxId ? `Tax ID ${business.taxId}` : 'No tax ID'
              }
              accessibilityHint="Edits the business"
              onPress={() => navigation.navigate('BusinessForm', { business })}
            />
          </Card>
          <SectionHeader title="Farms and sites" />
          <Card style={tw`py-1`}>
            {farmList.items.map((farm, index) => (
              <Fragment key={farm.id}>
                {index > 0 && <Divider />}
                <FarmRow
                  farm={farm}
                  onPress={() => navigation.navigate('FarmForm', { farm })}
                />
              </Fragment>
            ))}
          </Card>
        </ScrollScreen>
        <ActionBar>
          <Button
            label="Add farm or site"
            icon={Plus}
            onPress={() => navigation.navigate('FarmForm')}
          />
        </ActionBar>
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Business and farms" />
      <QueryView query={query}>{renderContent}</QueryView>
    </Screen>
  );
}
