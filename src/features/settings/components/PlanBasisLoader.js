import { useGetPlanBasisQuery } from '@/api/profile';
import { ReadError, Skeleton } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';

/** Renders the screen `children({ header, planBasis })` once the weight behind the plan is read. */
export function PlanBasisLoader({ title, children }) {
  const query = useGetPlanBasisQuery();
  const header = <StackHeader title={title} />;
  if (query.data) {
    return children({ header, planBasis: query.data });
  }
  return (
    <Screen header={header}>
      {query.isError ? <ReadError query={query} /> : <Skeleton height={320} />}
    </Screen>
  );
}
