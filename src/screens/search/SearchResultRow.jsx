import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { MediaRow } from '../../components/MediaRow';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useSubscribeToFeed } from '../../hooks/useSubscribeToFeed';
import { usePodcastByFeedUrlQuery } from '../../store/libraryEndpoints';
import { sizes } from '../../theme/tokens';
import { joinDetails } from '../../utils/format';

function SubscribeButton({ result }) {
  const subscribeToFeed = useSubscribeToFeed();
  const [isPending, subscribe] = usePendingAction(() =>
    subscribeToFeed(result),
  );
  return (
    <IconButton
      icon={Plus}
      label={`Subscribe to ${result.title}`}
      variant="outlined"
      color="accent"
      isLoading={isPending}
      onPress={subscribe}
    />
  );
}

export function SearchResultRow({ result, onPress }) {
  const { currentData: podcast } = usePodcastByFeedUrlQuery(result.feedUrl);
  const isSubscribed = Boolean(podcast?.subscribed);
  const details = joinDetails(isSubscribed && 'Subscribed', result.author);
  return (
    <MediaRow
      artworkSource={result}
      title={result.title}
      titleLineCount={2}
      details={details}
      label={joinDetails(result.title, details)}
      trailing={
        isSubscribed ? (
          <View aria-hidden style={styles.mark}>
            <IconBadge icon={Check} size={38} />
          </View>
        ) : (
          // The key keeps a recycled row from inheriting another's spinner.
          <SubscribeButton key={result.feedUrl} result={result} />
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  mark: { width: sizes.touchTarget, alignItems: 'center' },
});
