import { EmptyState } from '../../components/EmptyState';
import { Button } from '../../components/Button';
import { SkeletonRows } from '../../components/Skeleton';

/** The loading, error or empty state of a chapters or transcript `query`. */
export function TimedTextStatus({
  query,
  emptyTitle,
  emptyMessage,
  errorTitle,
}) {
  if (query.isFetching) {
    return <SkeletonRows rowCount={3} hasArtwork={false} />;
  }
  if (query.error) {
    return (
      <EmptyState
        titleVariant="cardTitle"
        title={errorTitle}
        message={query.error.userMessage}
      >
        <Button label="Try again" variant="secondary" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      titleVariant="cardTitle"
      title={emptyTitle}
      message={emptyMessage}
    />
  );
}
