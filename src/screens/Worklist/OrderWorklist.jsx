import { useListWorklistInfiniteQuery } from '../../api/worklistApi';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { WorklistCard } from './WorklistCard';
import { WORK_STAGES } from './workStages';

/** `analysisCode` keeps the orders with a sample that waits for that analysis. */
export function OrderWorklist({ stage, analysisCode }) {
  const query = useListWorklistInfiniteQuery({ stage, analysisCode });
  const { icon, empty } = WORK_STAGES[stage];
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <WorklistCard order={item} />}
      empty={<EmptyState icon={icon} {...empty} />}
    />
  );
}
