import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { formatClockTime } from '../../src/utils/format';
import { CarArtwork, CarButton, CarProgress } from './CarParts';

function PlayButton({ snapshot, sendRemote }) {
  const isPlaying = ['playing', 'buffering'].includes(snapshot.state);
  return (
    <CarButton
      className="car-round car-play"
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause' : 'Play'}
      onClick={() => sendRemote(isPlaying ? 'pause' : 'play')}
    />
  );
}

function TrackText({ track }) {
  return (
    <span className="car-text">
      <strong dir="auto">{track.title}</strong>
      <small>{track.artist}</small>
    </span>
  );
}

function SkipButton({ icon, direction, seconds, onClick }) {
  return (
    <CarButton
      className="car-round car-skip"
      icon={icon}
      size={40}
      label={`Skip ${direction} ${seconds} seconds`}
      onClick={onClick}
    >
      <span>{seconds}</span>
    </CarButton>
  );
}

function Timeline({ snapshot: { positionSec, durationSec, track } }) {
  const totalSec = durationSec || track.durationSec || 0;
  return (
    <div className="car-timeline">
      <span>{formatClockTime(positionSec)}</span>
      <CarProgress ratio={totalSec && positionSec / totalSec} />
      <span>−{formatClockTime(totalSec - positionSec)}</span>
    </div>
  );
}

export function NowPlaying({ snapshot, sendRemote }) {
  const { track, options } = snapshot;
  if (!track) {
    return <p className="car-message">Nothing is playing.</p>;
  }
  return (
    <div className="car-now-playing" role="group" aria-label="Now playing">
      <div className="car-track">
        <CarArtwork uri={track.artworkUrl} />
        <TrackText track={track} />
      </div>
      <Timeline snapshot={snapshot} />
      <div className="car-controls">
        <SkipButton
          icon={RotateCcw}
          direction="back"
          seconds={options.skipBackSec}
          onClick={() => sendRemote('skipBack')}
        />
        <PlayButton snapshot={snapshot} sendRemote={sendRemote} />
        <SkipButton
          icon={RotateCw}
          direction="forward"
          seconds={options.skipForwardSec}
          onClick={() => sendRemote('skipForward')}
        />
        <CarButton
          className="car-round"
          icon={SkipForward}
          size={28}
          label="Next"
          onClick={() => sendRemote('next')}
        />
      </div>
    </div>
  );
}

export function NowPlayingBar({ snapshot, sendRemote, onOpen }) {
  return (
    <div className="car-bar">
      <button aria-label="Open now playing" onClick={onOpen}>
        <CarArtwork uri={snapshot.track.artworkUrl} />
        <TrackText track={snapshot.track} />
      </button>
      <PlayButton snapshot={snapshot} sendRemote={sendRemote} />
    </div>
  );
}
