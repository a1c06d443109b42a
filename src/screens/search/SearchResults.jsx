import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mic from 'lucide-react-native/icons/mic';
import Rss from 'lucide-react-native/icons/rss';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '../../components/Button';
import { ContentList } from '../../components/ContentList';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonRows } from '../../components/Skeleton';
import { spacing } from '../../theme/tokens';
import { SearchResultRow } from './SearchResultRow';
import { useDirectorySearch } from './useDirectorySearch';

const getResultKey = result => result.feedUrl;

function Placeholder({ status, searchText, onRetry, onOpenFeed }) {
  switch (status) {
    case 'blank':
      return (
        <EmptyState
          icon={Search}
          sideIcons={[Mic, Rss]}
          title="Find a podcast"
          message="Search by name, author or topic, or paste a feed URL."
        />
      );
    case 'feedUrl':
      return (
        <EmptyState
          icon={Rss}
          title="Open this feed"
          message="Milepost loads it straight from the publisher. The address is not sent to search."
        >
          <Button
            label="Open feed"
            onPress={() => onOpenFeed({ feedUrl: searchText })}
          />
        </EmptyState>
      );
    case 'offline':
      return (
        <EmptyState
          icon={WifiOff}
          title="You're offline"
          message="Search needs a connection."
        />
      );
    case 'error':
      return (
        <EmptyState
          icon={CloudOff}
          title="Couldn't search"
          message="Search unavailable, try again."
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      );
    case 'loading':
      return <SkeletonRows />;
    default:
      return (
        <EmptyState
          icon={SearchX}
          title="No podcasts found"
          message="Check the spelling, or paste the show's feed URL."
        />
      );
  }
}

export function SearchResults({ searchText, onOpenFeed }) {
  const { status, results, retry } = useDirectorySearch(searchText);

  if (results.length === 0) {
    return (
      <ScrollContent topPadding={spacing.xs} keyboardDismissMode="on-drag">
        <Placeholder
          status={status}
          searchText={searchText}
          onRetry={retry}
          onOpenFeed={onOpenFeed}
        />
      </ScrollContent>
    );
  }
  return (
    <ContentList
      data={results}
      keyExtractor={getResultKey}
      topPadding={spacing.xs}
      renderItem={({ item }) => (
        <SearchResultRow result={item} onPress={() => onOpenFeed(item)} />
      )}
    />
  );
}
