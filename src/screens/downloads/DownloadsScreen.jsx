import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Plane from 'lucide-react-native/icons/plane';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ContentList } from '../../components/ContentList';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { TAB_CONTENT_TOP_PADDING, TabScreen } from '../../components/TabScreen';
import { LOW_STORAGE_BYTES } from '../../downloads/createDownloadConditions';
import { useLayout } from '../../hooks/useLayout';
import { useDownloadsQuery } from '../../store/downloadEndpoints';
import { spacing } from '../../theme/tokens';
import { formatBytes } from '../../utils/format';
import { DownloadRow } from './DownloadRow';
import { StorageCard } from './StorageCard';

const UNFINISHED_STATES = ['downloading', 'queued', 'failed'];

const filterByState = (episodes, state) =>
  episodes.filter(episode => episode.downloadState === state);

const createSection = (heading, episodes) =>
  episodes.length > 0 ? [{ id: heading, heading }, ...episodes] : [];

const createListItems = episodes => [
  ...createSection(
    'In progress',
    UNFINISHED_STATES.flatMap(state => filterByState(episodes, state)),
  ),
  ...createSection('On this phone', filterByState(episodes, 'done')),
];

const getItemType = item => (item.heading ? 'heading' : 'episode');

function Heading({ children }) {
  const { gutter } = useLayout();
  return (
    <SectionLabel style={[styles.heading, { marginHorizontal: gutter }]}>
      {children}
    </SectionLabel>
  );
}

// The key keeps a recycled row from inheriting another's swipe offset.
const renderItem = ({ item }) =>
  item.heading ? (
    <Heading>{item.heading}</Heading>
  ) : (
    <DownloadRow key={item.id} episode={item} />
  );

function LowStorageNotice() {
  const isLowStorage = useSelector(state => state.downloads.isLowStorage);
  const threshold = formatBytes(LOW_STORAGE_BYTES);
  return (
    isLowStorage && (
      <Notice
        isError
        icon={HardDrive}
        title="Storage is low"
        message={`Automatic downloads are paused until ${threshold} is free.`}
      />
    )
  );
}

function DownloadList({ episodes }) {
  const { gutter } = useLayout();
  const items = useMemo(() => createListItems(episodes), [episodes]);
  return (
    <ContentList
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      topPadding={TAB_CONTENT_TOP_PADDING}
      gutterOffset={-gutter}
      ListHeaderComponent={
        <View style={[styles.header, { marginHorizontal: gutter }]}>
          <StorageCard episodes={filterByState(episodes, 'done')} />
          <LowStorageNotice />
        </View>
      }
    />
  );
}

function EmptyDownloads() {
  return (
    <>
      <LowStorageNotice />
      <EmptyState
        icon={ArrowDownToLine}
        sideIcons={[Plane, TrainFront]}
        title="No downloads yet"
        message="Episodes you download play anywhere, even without a connection."
      />
    </>
  );
}

export function DownloadsScreen() {
  const query = useDownloadsQuery();
  return (
    <TabScreen title="Downloads">
      {query.data?.length > 0 ? (
        <DownloadList episodes={query.data} />
      ) : (
        <ScrollContent topPadding={TAB_CONTENT_TOP_PADDING}>
          <QueryPlaceholder query={query}>
            <EmptyDownloads />
          </QueryPlaceholder>
        </ScrollContent>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  heading: { marginBottom: spacing.xxs },
});
