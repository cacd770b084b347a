import { ErrorState, Skeleton } from '../../../shared/components';

/** Stands in for a `query` without data: a skeleton of `heights`, or its failure under `title`. */
export function QueryFallback({ query: { error, refetch }, title, heights }) {
  if (error) return <ErrorState title={title} error={error} onRetry={refetch} />;
  return <Skeleton heights={heights} />;
}
