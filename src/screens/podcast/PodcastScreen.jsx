import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DetailScreen } from '../../components/DetailScreen';
import { IconButton } from '../../components/IconButton';
import { PendingScreen } from '../../components/PendingScreen';
import { SearchField } from '../../components/SearchField';
import { useLayout } from '../../hooks/useLayout';
import { useOverlays } from '../../hooks/useOverlays';
import { useRefresh } from '../../hooks/useRefresh';
import { useServices } from '../../hooks/useServices';
import { usePodcastQuery } from '../../store/libraryEndpoints';
import { spacing } from '../../theme/tokens';
import { PodcastActionsSheet } from './PodcastActionsSheet';
import { PodcastEpisodeList } from './PodcastEpisodeList';

function PodcastContent({ podcast }) {
  const { openSheet } = useOverlays();
  const { gutter } = useLayout();
  const [searchText, setSearchText] = useState(null);
  const isSearching = searchText !== null;
  const [isRefreshing, refresh] = useRefresh(podcast.id);

  return (
    <DetailScreen
      title={podcast.title}
      backdropSource={podcast}
      actions={
        <>
          <IconButton
            icon={isSearching ? X : Search}
            label={isSearching ? 'Close search' : 'Search episodes'}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
          <IconButton
            icon={Ellipsis}
            label="Podcast actions"
            onPress={() =>
              openSheet(
                <PodcastActionsSheet podcast={podcast} onRefresh={refresh} />,
              )
            }
          />
        </>
      }
    >
      {isSearching && (
        <SearchField
          autoFocus
          label="Episode title"
          value={searchText}
          onChangeText={setSearchText}
          style={[styles.searchField, { marginHorizontal: gutter }]}
        />
      )}
      <PodcastEpisodeList
        podcast={podcast}
        searchText={searchText}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
      />
    </DetailScreen>
  );
}

export function PodcastScreen({ route }) {
  const { podcastId } = route.params;
  const { feeds } = useServices();
  const query = usePodcastQuery(podcastId);
  const podcast = query.currentData;

  // Subscribed podcasts refresh on a schedule; any other refreshes when opened.
  const needsRefresh =
    podcast && (!podcast.subscribed || !podcast.lastRefreshedAt);
  useEffect(() => {
    if (needsRefresh) {
      feeds.refreshPodcast(podcastId);
    }
  }, [feeds, podcastId, needsRefresh]);

  return podcast ? (
    <PodcastContent key={podcastId} podcast={podcast} />
  ) : (
    <PendingScreen query={query} missingTitle="This podcast is gone" />
  );
}

const styles = StyleSheet.create({
  searchField: { marginBottom: spacing.xxs },
});
