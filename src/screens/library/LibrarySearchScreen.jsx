import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { ContentList } from '../../components/ContentList';
import { DetailScreen } from '../../components/DetailScreen';
import { EmptyState } from '../../components/EmptyState';
import { EpisodeRow } from '../../components/episodes/EpisodeRow';
import { MediaRow } from '../../components/MediaRow';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLayout } from '../../hooks/useLayout';
import { useLibrarySearchQuery } from '../../store/libraryEndpoints';

const DEBOUNCE_MS = 120;

function PodcastRow({ podcast }) {
  const navigation = useNavigation();
  return (
    <MediaRow
      artworkSource={podcast}
      title={podcast.title}
      details={podcast.author}
      onPress={() => navigation.navigate('Podcast', { podcastId: podcast.id })}
    />
  );
}

const ROW_RENDERERS = {
  heading: title => <SectionLabel>{title}</SectionLabel>,
  podcast: podcast => <PodcastRow podcast={podcast} />,
  episode: episode => <EpisodeRow episode={episode} showsPodcast />,
};

const renderItem = ({ item }) => ROW_RENDERERS[item.type](item.value);
const getItemType = item => item.type;

function createSection(title, type, values) {
  const rows = values.map(value => ({ id: value.id, type, value }));
  const heading = { id: title, type: 'heading', value: title };
  return rows.length > 0 ? [heading, ...rows] : [];
}

export function LibrarySearchScreen() {
  const { gutter } = useLayout();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const isBlank = searchText === '';
  const query = useLibrarySearchQuery(searchText, { skip: isBlank });
  const { data } = query;
  const rows = useMemo(
    () =>
      isBlank || !data
        ? []
        : [
            ...createSection('Podcasts', 'podcast', data.podcasts),
            ...createSection('Episodes', 'episode', data.episodes),
          ],
    [data, isBlank],
  );

  function renderPlaceholder() {
    if (isBlank) {
      return (
        <EmptyState
          icon={LibraryBig}
          title="Search your library"
          message="Find your podcasts and their episodes by title, even offline."
        />
      );
    }
    return (
      <QueryPlaceholder query={query}>
        <EmptyState
          icon={SearchX}
          title="No matches"
          message={`Nothing in your library matches “${searchText}”.`}
        />
      </QueryPlaceholder>
    );
  }

  return (
    <DetailScreen>
      <SearchField
        autoFocus
        label="Podcasts and episodes"
        value={text}
        onChangeText={setText}
        style={{ marginHorizontal: gutter }}
      />
      <ContentList
        data={rows}
        renderItem={renderItem}
        getItemType={getItemType}
        ListEmptyComponent={renderPlaceholder()}
      />
    </DetailScreen>
  );
}
