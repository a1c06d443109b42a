import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScrollContent } from '../../components/ScrollContent';
import {
  TAB_CONTENT_TOP_PADDING,
  TabScreen,
  TopBarButton,
} from '../../components/TabScreen';
import { useRefresh } from '../../hooks/useRefresh';
import { useSubscribedPodcastsQuery } from '../../store/libraryEndpoints';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryEpisodeList } from './LibraryEpisodeList';
import { LibraryHeader } from './LibraryHeader';
import { PodcastGrid, PodcastGridSkeleton } from './PodcastGrid';

function LibraryLists({ podcasts }) {
  const [listName, setListName] = useState('podcasts');
  const [isRefreshing, refresh] = useRefresh();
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
  const query = useSubscribedPodcastsQuery(sortName);
  const hasPodcasts = query.data?.length > 0;
  const openSearch = () =>
    navigation.navigate('SearchTab', {
      screen: 'Search',
      params: { shouldFocusField: true },
      pop: true,
    });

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
        <LibraryLists podcasts={query.data} />
      ) : (
        <ScrollContent topPadding={TAB_CONTENT_TOP_PADDING}>
          <QueryPlaceholder query={query} skeleton={<PodcastGridSkeleton />}>
            <EmptyLibrary onSearch={openSearch} />
          </QueryPlaceholder>
        </ScrollContent>
      )}
    </TabScreen>
  );
}
