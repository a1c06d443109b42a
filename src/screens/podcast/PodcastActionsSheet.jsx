import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Globe from 'lucide-react-native/icons/globe';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMarkAllPlayed } from '../../hooks/useMarkAllPlayed';
import { useServices } from '../../hooks/useServices';
import { getPodcastShareUrl } from '../../library/shareUrls';
import { SheetRow, SheetTitle } from '../../overlays/sheets/SheetParts';

export function PodcastActionsSheet({ podcast }) {
  const { feeds, platform } = useServices();
  const navigation = useNavigation();
  const markAllPlayed = useMarkAllPlayed();
  const { id: podcastId, title, websiteUrl } = podcast;
  const shareUrl = getPodcastShareUrl(podcast);
  return (
    <>
      <SheetTitle title={title} description={podcast.author || undefined} />
      <SheetRow
        icon={SlidersHorizontal}
        label="Podcast settings"
        onPress={() => navigation.navigate('PodcastSettings', { podcastId })}
      />
      <SheetRow
        icon={RefreshCw}
        label="Refresh"
        onPress={() => feeds.refreshPodcast(podcastId)}
      />
      <SheetRow
        icon={CheckCheck}
        label="Mark all as played"
        onPress={() => markAllPlayed(podcastId)}
      />
      {shareUrl && (
        <SheetRow
          icon={Share}
          label="Share"
          onPress={() => platform.share.shareLink({ title, url: shareUrl })}
        />
      )}
      {websiteUrl && (
        <SheetRow
          icon={Globe}
          label="Open website"
          onPress={() => platform.links.openUrl(websiteUrl)}
        />
      )}
    </>
  );
}
