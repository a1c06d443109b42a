import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTogglePlay } from '../../hooks/useTogglePlay';
import { IconButton } from '../IconButton';

/** Plays or pauses one episode. It is filled while that episode plays, or when `isProminent`. */
export function PlayButton({ episode, isProminent = false, size = 38 }) {
  const { isActive, isWaiting, togglePlay } = useTogglePlay(episode.id);
  const isFilled = isProminent || isActive;
  return (
    <IconButton
      icon={isActive ? Pause : Play}
      label={`${isActive ? 'Pause' : 'Play'} ${episode.title}`}
      variant={isFilled ? 'filled' : 'outlined'}
      color={isFilled ? 'onAccent' : 'accent'}
      size={size}
      iconSize={Math.round(size * (isFilled ? 0.42 : 0.36))}
      isFilled
      isLoading={isWaiting}
      onPress={togglePlay}
    />
  );
}
