import Play from 'lucide-react-native/icons/play';
import { LinkRow, SettingGroup } from '../../components/SettingRows';
import { usePlaybackCommand } from '../../hooks/usePlaybackCommand';
import { useChaptersQuery } from '../../store/playerEndpoints';
import { formatClockTime } from '../../utils/format';

/** Renders nothing until chapters have loaded, since most episodes have none. */
export function ChapterList({ episodeId }) {
  const runCommand = usePlaybackCommand();
  const { currentData: chapters = [] } = useChaptersQuery(episodeId);
  if (chapters.length === 0) {
    return null;
  }
  return (
    <SettingGroup title="Chapters">
      {chapters.map(({ title, startSec }, index) => (
        <LinkRow
          key={index}
          icon={Play}
          label={title}
          value={formatClockTime(startSec)}
          onPress={() =>
            runCommand(playback =>
              playback.playEpisode(episodeId, { startSec }),
            )
          }
        />
      ))}
    </SettingGroup>
  );
}
