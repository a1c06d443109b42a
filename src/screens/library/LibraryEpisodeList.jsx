import Headphones from 'lucide-react-native/icons/headphones';
import History from 'lucide-react-native/icons/history';
import Inbox from 'lucide-react-native/icons/inbox';
import { ContentList } from '../../components/ContentList';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { EpisodeRow } from '../../components/episodes/EpisodeRow';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { useEpisodePages } from '../../hooks/useEpisodePages';
import { useLibraryEpisodesInfiniteQuery } from '../../store/libraryEndpoints';

const EMPTY_STATES = {
  new: {
    icon: Inbox,
    title: 'All caught up',
    message: 'Episodes published after you subscribe appear here.',
  },
  inProgress: {
    icon: Headphones,
    title: 'Nothing in progress',
    message: 'Start an episode, and it waits here until you finish it.',
  },
  history: {
    icon: History,
    title: 'No history yet',
    message: 'Episodes that you play on this device appear here.',
  },
};

const renderItem = ({ item }) => <EpisodeRow episode={item} showsPodcast />;

export function LibraryEpisodeList({ listName, header, ...listProps }) {
  const query = useLibraryEpisodesInfiniteQuery({ listName });
  const pages = useEpisodePages(query);

  return (
    <ContentList
      renderItem={renderItem}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryPlaceholder query={query}>
          <EmptyState {...EMPTY_STATES[listName]} />
        </QueryPlaceholder>
      }
      {...pages}
      {...listProps}
    />
  );
}
