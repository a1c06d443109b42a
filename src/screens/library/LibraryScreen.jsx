import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ErrorState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import {
  TAB_CONTENT_TOP_PADDING,
  TabScreen,
  TopBarButton,
} from '../../components/TabScreen';
import { useSubscribedPodcastsQuery } from '../../store/libraryEndpoints';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryEpisodeList } from './LibraryEpisodeList';
import { LibraryHeader } from './LibraryHeader';
import { PodcastGrid, PodcastGridSkeleton } from './PodcastGrid';
import { useLibraryRefresh } from './useLibraryRefresh';

function LibraryLists({ podcasts }) {
  const [listName, setListName] = useState('podcasts');
  const [isRefreshing, refresh] = useLibraryRefresh();
  const listProps = {
    isRefreshing,
    onRefresh: refresh,
    topPadding: TAB_CONTENT_TOP_PADDING,
    header: (
      <LibraryHeader
        listName={listName}
        onSelectList={setListName}
        onRefresh={refresh}
      />
    ),
  };
  return listName === 'podcasts' ? (
    <PodcastGrid podcasts={podcasts} {...listProps} />
  ) : (
    <LibraryEpisodeList key={listName} listName={listName} {...listProps} />
  );
}

export function LibraryScreen({ navigation }) {
  const sortName = useSelector(state => state.settings.librarySort);
  const {
    data: podcasts,
    error,
    refetch,
  } = useSubscribedPodcastsQuery(sortName);
  const hasPodcasts = podcasts?.length > 0;
  const openSearch = () =>
    navigation.navigate('SearchTab', { screen: 'Search', pop: true });

  function renderPlaceholder() {
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    return podcasts ? (
      <EmptyLibrary onSearch={openSearch} />
    ) : (
      <PodcastGridSkeleton />
    );
  }

  return (
    <TabScreen
      title="milepost"
      actions={
        <>
          {hasPodcasts && (
            <TopBarButton
              icon={Search}
              label="Search your library"
              onPress={() => navigation.navigate('LibrarySearch')}
            />
          )}
          <TopBarButton
            icon={Plus}
            label="Add a podcast"
            onPress={openSearch}
          />
        </>
      }
    >
      {hasPodcasts ? (
        <LibraryLists podcasts={podcasts} />
      ) : (
        <ScrollContent topPadding={TAB_CONTENT_TOP_PADDING}>
          {renderPlaceholder()}
        </ScrollContent>
      )}
    </TabScreen>
  );
}
