import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { IconButton } from '../../components/IconButton';
import { MediaRow } from '../../components/MediaRow';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { getFeedErrorMessage } from '../../feeds/feedErrors';
import { getPodcastTitle } from '../../library/podcastTitle';
import { usePodcastQuery } from '../../store/libraryEndpoints';
import { joinDetails } from '../../utils/format';

/** Reads the stored podcast, so that the row follows a repair on its screen. */
export function FailedFeedRow({ podcastId }) {
  const navigation = useNavigation();
  const { currentData: podcast } = usePodcastQuery(podcastId);
  if (podcast === undefined) {
    return <SkeletonRows rowCount={1} />;
  }
  if (podcast === null) {
    return null;
  }
  const openPodcast = () => navigation.navigate('Podcast', { podcastId });
  const title = getPodcastTitle(podcast);
  const { refreshErrorCode } = podcast;
  const status = refreshErrorCode
    ? getFeedErrorMessage(refreshErrorCode)
    : 'Loaded';
  return (
    <MediaRow
      artworkSource={podcast}
      title={title}
      details={
        <Text
          variant="caption"
          color={refreshErrorCode ? 'danger' : 'textSecondary'}
        >
          {status}
        </Text>
      }
      label={joinDetails(title, status)}
      trailing={
        <IconButton
          aria-hidden
          icon={ChevronRight}
          iconSize={18}
          color="textSecondary"
          onPress={openPodcast}
        />
      }
      onPress={openPodcast}
    />
  );
}
