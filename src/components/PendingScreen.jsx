import SearchX from 'lucide-react-native/icons/search-x';
import { DetailScreen } from './DetailScreen';
import { EmptyState, ErrorState } from './EmptyState';
import { ScrollContent } from './ScrollContent';
import { SkeletonDetails } from './Skeleton';

/** Stands in for a detail screen whose `query` is loading, has failed or found no row. */
export function PendingScreen({ query, missingTitle }) {
  function renderState() {
    if (query.error) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return query.isFetching ? (
      <SkeletonDetails />
    ) : (
      <EmptyState
        icon={SearchX}
        title={missingTitle}
        message="It is no longer in your library."
      />
    );
  }
  return (
    <DetailScreen>
      <ScrollContent>{renderState()}</ScrollContent>
    </DetailScreen>
  );
}
