import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ContentList } from '../../components/ContentList';
import { Divider } from '../../components/Divider';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { EpisodeRow } from '../../components/episodes/EpisodeRow';
import { SkeletonRows } from '../../components/Skeleton';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useEpisodePages } from '../../hooks/useEpisodePages';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useServices } from '../../hooks/useServices';
import { usePodcastEpisodesInfiniteQuery } from '../../store/libraryEndpoints';
import { spacing } from '../../theme/tokens';
import { EpisodeListHeading } from './EpisodeListHeading';
import { PodcastHeader } from './PodcastHeader';
import { RefreshErrorNotice } from './RefreshErrorNotice';

const SEARCH_DEBOUNCE_MS = 120;

const renderItem = ({ item }) => <EpisodeRow episode={item} />;

function OlderEpisodesButton({ podcastId }) {
  const { feeds } = useServices();
  const [isLoading, loadOlder] = usePendingAction(() =>
    feeds.loadOlderEpisodes(podcastId),
  );
  return (
    <Button
      variant="secondary"
      label="Load older episodes"
      isLoading={isLoading}
      onPress={loadOlder}
      style={styles.olderButton}
    />
  );
}

function Placeholder({ podcast, query, isSearching }) {
  const isRefreshing = useSelector(
    state => state.refresh.refreshingIds[podcast.id],
  );
  const isUnloaded = podcast.episodeCount === 0;
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (isUnloaded && podcast.refreshErrorCode && !isRefreshing) {
    return (
      <EmptyState
        title="No episodes yet"
        titleVariant="cardTitle"
        message="They appear once the feed loads."
      />
    );
  }
  if (isUnloaded || query.isFetching) {
    return <SkeletonRows hasArtwork={false} />;
  }
  return isSearching ? (
    <EmptyState
      title="No matches"
      titleVariant="cardTitle"
      message="No episode title has those words."
    />
  ) : (
    <EmptyState
      title="All caught up"
      titleVariant="cardTitle"
      message="You have played every episode."
    />
  );
}

/** `searchText` is null unless the search field is open. */
export function PodcastEpisodeList({
  podcast,
  searchText,
  isRefreshing,
  onRefresh,
}) {
  const [isUnplayedOnly, setIsUnplayedOnly] = useState(false);
  const query = usePodcastEpisodesInfiniteQuery({
    podcastId: podcast.id,
    isOldestFirst: podcast.isOldestFirst,
    isUnplayedOnly,
    searchText: useDebouncedValue(searchText?.trim() ?? '', SEARCH_DEBOUNCE_MS),
  });
  const pages = useEpisodePages(query);
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToTop({ animated: false });
  }, [searchText]);
  const olderButton = podcast.nextPageUrl ? (
    <OlderEpisodesButton podcastId={podcast.id} />
  ) : null;

  return (
    <ContentList
      ref={listRef}
      renderItem={renderItem}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {searchText === null && <PodcastHeader podcast={podcast} />}
          <RefreshErrorNotice podcast={podcast} onRetry={onRefresh} />
          <EpisodeListHeading
            podcast={podcast}
            isUnplayedOnly={isUnplayedOnly}
            onChangeFilter={setIsUnplayedOnly}
          />
          {podcast.isOldestFirst && olderButton}
        </>
      }
      ListEmptyComponent={
        <Placeholder
          podcast={podcast}
          query={query}
          isSearching={Boolean(searchText)}
        />
      }
      ListFooterComponent={
        podcast.isOldestFirst || query.hasNextPage ? null : olderButton
      }
      isRefreshing={isRefreshing}
      onRefresh={onRefresh}
      {...pages}
    />
  );
}

const styles = StyleSheet.create({
  olderButton: { marginTop: spacing.sm },
});
