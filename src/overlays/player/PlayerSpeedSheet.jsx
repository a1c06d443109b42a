import { useSelector } from 'react-redux';
import { ToggleRow } from '../../components/SettingRows';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useEpisodeQuery } from '../../store/libraryEndpoints';
import { SpeedSheet } from '../sheets/SpeedSheet';

export function PlayerSpeedSheet({ episodeId }) {
  const { playback, library } = useServices();
  const runAction = useRunAction();
  const defaultSpeed = useSelector(state => state.settings.speed);
  const { data: episode } = useEpisodeQuery(episodeId);
  if (!episode) {
    return null;
  }
  const hasOwnSpeed = episode.podcastSpeed !== null;

  const setHasOwnSpeed = isOn =>
    runAction(() =>
      library.updatePreferences(episode.podcastId, {
        speed: isOn ? defaultSpeed : null,
      }),
    );

  return (
    <SpeedSheet
      // The stepper starts again from the speed that now applies.
      key={String(hasOwnSpeed)}
      title="Playback speed"
      initialValue={episode.podcastSpeed ?? defaultSpeed}
      onChange={playback.setSpeed}
    >
      <ToggleRow
        label="Only for this podcast"
        description={episode.podcastTitle}
        isOn={hasOwnSpeed}
        onChange={setHasOwnSpeed}
      />
    </SpeedSheet>
  );
}
