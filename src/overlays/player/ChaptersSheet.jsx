import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useChaptersQuery } from '../../store/playerEndpoints';
import { formatClockTime } from '../../utils/format';
import { SheetRow, SheetTitle } from '../sheets/SheetParts';
import { TimedTextStatus } from './TimedTextStatus';
import { useCurrentIndex } from './useCurrentIndex';

export function ChaptersSheet({ episodeId }) {
  const { playback } = useServices();
  const query = useChaptersQuery(episodeId);
  const chapters = query.currentData ?? [];
  const currentIndex = useCurrentIndex(chapters);
  return (
    <>
      <SheetTitle title="Chapters" />
      {chapters.length === 0 && (
        <TimedTextStatus
          query={query}
          emptyTitle="No chapters"
          emptyMessage="The publisher hasn't divided this episode into chapters."
          errorTitle="Couldn't load the chapters"
        />
      )}
      <View role="radiogroup" aria-label="Chapters">
        {chapters.map(({ title, startSec }, index) => (
          <SheetRow
            key={index}
            label={title}
            value={formatClockTime(startSec)}
            isSelected={index === currentIndex}
            onPress={() => playback.playEpisode(episodeId, { startSec })}
          />
        ))}
      </View>
    </>
  );
}
