import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useListRecentAnimalsInfiniteQuery } from '../../api/animalsApi';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { SelectionMark } from '../../components/SelectionMark';
import { Skeleton } from '../../components/Skeleton';
import { useTheme } from '../../context/ThemeContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { selectActiveGroup } from '../../store/orderDraftSlice';
import { formatShortDate } from '../../utils/dates';
import { formatSpecies } from '../../utils/labels';
import { formatCount, joinDetails } from '../../utils/text';
import { MAX_ANIMAL_REF_LENGTH } from './sampleRules';
import { useDraftField } from './useDraftField';

const EMPTY_STATE = {
  icon: History,
  title: 'No recent animals',
  message:
    'Animals from this farm’s orders will appear here. Type, scan or paste their IDs this time.',
};
const NO_MATCH_STATE = {
  icon: SearchX,
  title: 'No animal matches',
  message: 'Check the ID, or type it in as a new animal.',
};
const SKELETON_ROW_COUNT = 6;

function AnimalSkeleton() {
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={tw`gap-7 px-1`}
    >
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={tw`gap-2`}>
          <Skeleton style={tw`w-2/5`} />
          <Skeleton style={tw`h-3 w-3/5`} />
        </View>
      ))}
    </View>
  );
}

/** Calls `onAdd` with the animals in the order of selection. Those in `rows` cannot be selected. */
export function RecentAnimalsSheet({ rows, onAdd, onClose }) {
  const { tw } = useTheme();
  const farmId = useDraftField('farmId');
  const { species } = useSelector(selectActiveGroup);
  const [searchText, setSearchText] = useState('');
  const [selectedAnimals, setSelectedAnimals] = useState([]);
  const search = useDebouncedValue(searchText.trim());
  const query = useListRecentAnimalsInfiniteQuery({
    farmId,
    species,
    ...(search && { search }),
  });

  function renderAnimal({ item }) {
    const { animalId, animalRef, lastOrderedAt, lastOrderCode } = item;
    const addedRow = rows.find(row => row.animalId === animalId);
    const otherAnimals = selectedAnimals.filter(
      animal => animal.animalId !== animalId,
    );
    const isSelected = otherAnimals.length < selectedAnimals.length;
    const isChecked = isSelected || Boolean(addedRow);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={animalRef}
        subtitle={
          addedRow
            ? `Already added as ${addedRow.tubeLabel}`
            : joinDetails(formatShortDate(lastOrderedAt), lastOrderCode)
        }
        trailing={<SelectionMark isChecked={isChecked} />}
        hasChevron={false}
        isDisabled={Boolean(addedRow)}
        onPress={() =>
          setSelectedAnimals(
            isSelected
              ? otherAnimals
              : [...otherAnimals, { animalId, animalRef }],
          )
        }
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title="Recent animals"
      message={joinDetails(
        formatSpecies(species),
        'Select in the order of your tubes',
      )}
      onClose={onClose}
      footer={
        <Button
          label={
            selectedAnimals.length > 0
              ? `Add ${formatCount(selectedAnimals.length, 'animal')}`
              : 'Select animals to add'
          }
          isDisabled={selectedAnimals.length === 0}
          onPress={() => onAdd(selectedAnimals)}
        />
      }
    >
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder="Search animals"
        maxLength={MAX_ANIMAL_REF_LENGTH}
      />
      <View style={tw`-mx-5 h-105 shrink`}>
        <PagedList
          query={query}
          skeleton={<AnimalSkeleton />}
          renderItem={renderAnimal}
          keyExtractor={animal => animal.animalId}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={tw`px-5`}
          empty={<EmptyState {...(search ? NO_MATCH_STATE : EMPTY_STATE)} />}
        />
      </View>
    </BottomSheet>
  );
}
