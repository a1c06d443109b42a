import { ErrorState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

/** Stands in for the rows of `query`: its error, a `skeleton`, or the empty state in `children`. */
export function QueryPlaceholder({
  query,
  skeleton = <SkeletonRows />,
  children,
}) {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.data === undefined ? skeleton : children;
}
