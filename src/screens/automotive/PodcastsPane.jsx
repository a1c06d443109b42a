import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ContentList } from '../../components/ContentList';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useSubscribedPodcastsQuery } from '../../store/libraryEndpoints';
import { spacing } from '../../theme/tokens';
import { PodcastSetupRow } from './PodcastSetupRow';

function EmptyPodcasts({ onOpenPane }) {
  return (
    <EmptyState
      title="No podcasts yet"
      message="Add some here, or sign in to bring them from your phone."
    >
      <Button label="Add podcasts" onPress={() => onOpenPane('add')} />
      <Button
        variant="secondary"
        label="Account"
        onPress={() => onOpenPane('account')}
      />
    </EmptyState>
  );
}

function Heading() {
  return (
    <>
      <Text role="heading" variant="pageTitle">
        Podcasts
      </Text>
      <Text color="textSecondary" style={styles.description}>
        Turn a podcast on to download its new episodes to this car.
      </Text>
    </>
  );
}

export function PodcastsPane({ onOpenPane }) {
  const query = useSubscribedPodcastsQuery('title');
  if (!query.data?.length) {
    return (
      <ScrollContent topPadding={spacing.md}>
        <QueryPlaceholder query={query}>
          <EmptyPodcasts onOpenPane={onOpenPane} />
        </QueryPlaceholder>
      </ScrollContent>
    );
  }
  return (
    <ContentList
      data={query.data}
      topPadding={spacing.md}
      ListHeaderComponent={Heading}
      renderItem={({ item }) => <PodcastSetupRow summary={item} />}
    />
  );
}

const styles = StyleSheet.create({
  description: { marginTop: spacing.xxs, marginBottom: spacing.xs },
});
