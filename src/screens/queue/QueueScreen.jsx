import Clock from 'lucide-react-native/icons/clock';
import Headphones from 'lucide-react-native/icons/headphones';
import ListMusic from 'lucide-react-native/icons/list-music';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScrollContent } from '../../components/ScrollContent';
import { TAB_CONTENT_TOP_PADDING, TabScreen } from '../../components/TabScreen';
import { useQueueQuery } from '../../store/queueEndpoints';
import { NowPlayingCard } from './NowPlayingCard';
import { QueueList } from './QueueList';

function EmptyQueue() {
  return (
    <EmptyState
      icon={ListMusic}
      sideIcons={[Headphones, Clock]}
      title="Queue is empty."
      message="Choose Add to queue on any episode, and it plays when the one before it ends."
    />
  );
}

export function QueueScreen() {
  const query = useQueueQuery();
  return (
    <TabScreen title="Queue">
      {query.data?.length > 0 ? (
        <QueueList episodes={query.data} />
      ) : (
        <ScrollContent topPadding={TAB_CONTENT_TOP_PADDING}>
          <NowPlayingCard />
          <QueryPlaceholder query={query}>
            <EmptyQueue />
          </QueryPlaceholder>
        </ScrollContent>
      )}
    </TabScreen>
  );
}
