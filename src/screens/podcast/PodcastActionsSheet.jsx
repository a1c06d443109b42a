import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Globe from 'lucide-react-native/icons/globe';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMarkAllPlayed } from '../../hooks/useMarkAllPlayed';
import { useServices } from '../../hooks/useServices';
import { useShare } from '../../hooks/useShare';
import { getPodcastTitle } from '../../library/podcastTitle';
import { SheetRow, SheetTitle } from '../../overlays/sheets/SheetParts';

export function PodcastActionsSheet({ podcast, onRefresh }) {
  const { platform } = useServices();
  const navigation = useNavigation();
  const markAllPlayed = useMarkAllPlayed();
  const { id: podcastId, websiteUrl } = podcast;
  const { sharePodcast } = useShare();
  return (
    <>
      <SheetTitle
        title={getPodcastTitle(podcast)}
        description={podcast.author || undefined}
      />
      <SheetRow
        icon={SlidersHorizontal}
        label="Podcast settings"
        onPress={() => navigation.navigate('PodcastSettings', { podcastId })}
      />
      <SheetRow icon={RefreshCw} label="Refresh" onPress={onRefresh} />
      <SheetRow
        icon={CheckCheck}
        label="Mark all as played"
        onPress={() => markAllPlayed(podcastId)}
      />
      <SheetRow
        icon={Share}
        label="Share"
        onPress={() => sharePodcast(podcast)}
      />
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
