import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { CarButton } from './CarParts';

const BUTTONS = [
  { command: 'previous', label: 'Previous', icon: SkipBack },
  { command: 'playPause', label: 'Play or pause', icon: Play },
  { command: 'next', label: 'Next', icon: SkipForward },
];

function VoiceField({ sendRemote }) {
  const [text, setText] = useState('');
  function sendQuery(event) {
    event.preventDefault();
    // An assistant passes on only the words after "play".
    sendRemote('playSearch', { query: text.replace(/^\s*play\b\s*/i, '') });
    setText('');
  }
  return (
    <form className="car-voice" onSubmit={sendQuery}>
      <input
        aria-label="Voice command"
        placeholder="Say “play” and a title"
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <CarButton className="car-round" icon={Mic} size={20} label="Speak" />
    </form>
  );
}

export function SteeringWheel({ sendRemote, isDisabled }) {
  return (
    <fieldset
      className="car-wheel"
      aria-label="Steering wheel"
      disabled={isDisabled}
    >
      {BUTTONS.map(({ command, label, icon }) => (
        <CarButton
          key={command}
          className="car-round"
          icon={icon}
          size={20}
          label={label}
          onClick={() => sendRemote(command)}
        />
      ))}
      <VoiceField sendRemote={sendRemote} />
    </fieldset>
  );
}
