import { useListWorklistInfiniteQuery } from '../../api/worklistApi';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { WorklistCard } from './WorklistCard';
import { WORK_STAGES } from './workStages';

/** Route params: `{ stage }`, optional. */
export function WorklistScreen({ navigation, route }) {
  const stage = route.params?.stage ?? 'testing';
  const query = useListWorklistInfiniteQuery({ stage });
  const { icon, empty } = WORK_STAGES[stage];

  return (
    <Screen>
      <TabHeader title="Worklist">
        <ChipRow>
          {Object.entries(WORK_STAGES).map(([value, { label }]) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === stage}
              onPress={() => navigation.setParams({ stage: value })}
            />
          ))}
        </ChipRow>
      </TabHeader>
      <PagedList
        query={query}
        renderItem={({ item }) => <WorklistCard order={item} />}
        empty={<EmptyState icon={icon} {...empty} />}
      />
    </Screen>
  );
}
