import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Flag from 'lucide-react-native/icons/flag';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { formatClockTime, formatCount } from '../../utils/format';
import { SheetRow, SheetTitle } from '../sheets/SheetParts';

const MINUTE_OPTIONS = [5, 15, 30, 45, 60];

function describeTimer(sleepTimer) {
  if (sleepTimer === null) {
    return 'The audio fades out, then pauses.';
  }
  return sleepTimer.mode === 'minutes'
    ? `Pauses in ${formatClockTime(sleepTimer.remainingSec)}.`
    : 'Stops when this episode ends.';
}

export function SleepTimerSheet() {
  const { playback } = useServices();
  const sleepTimer = useSelector(state => state.playback.sleepTimer);
  return (
    <>
      <SheetTitle title="Sleep timer" description={describeTimer(sleepTimer)} />
      {MINUTE_OPTIONS.map(minutes => (
        <SheetRow
          key={minutes}
          icon={Timer}
          label={formatCount(minutes, 'minute')}
          onPress={() => playback.startSleepTimer(minutes)}
        />
      ))}
      <SheetRow
        icon={Flag}
        label="End of episode"
        onPress={playback.sleepAtEndOfEpisode}
      />
      {sleepTimer && (
        <SheetRow
          icon={TimerOff}
          label="Turn off"
          color="danger"
          onPress={playback.cancelSleepTimer}
        />
      )}
    </>
  );
}
