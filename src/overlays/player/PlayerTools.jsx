import Captions from 'lucide-react-native/icons/captions';
import FileText from 'lucide-react-native/icons/file-text';
import List from 'lucide-react-native/icons/list';
import Moon from 'lucide-react-native/icons/moon';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { NotesText } from '../../components/NotesText';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { useOverlays } from '../../hooks/useOverlays';
import { createStylesHook } from '../../theme/ThemeContext';
import { BAR_MAX_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { formatSpeed } from '../../utils/format';
import { SheetTitle } from '../sheets/SheetParts';
import { ChaptersSheet } from './ChaptersSheet';
import { PlayerSpeedSheet } from './PlayerSpeedSheet';
import { SleepTimerSheet } from './SleepTimerSheet';

function ValueButton({ icon, label, value, color, onPress }) {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={`${label}, ${value}`}
      style={styles.target}
      onPress={onPress}
    >
      <View style={styles.capsule}>
        {icon && <Icon isFilled icon={icon} size={14} color={color} />}
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {value}
        </Text>
      </View>
    </ScalePressable>
  );
}

function SpeedButton({ episodeId }) {
  const { openSheet } = useOverlays();
  const speed = useSelector(state => state.playback.speed);
  return (
    <ValueButton
      label="Speed"
      value={formatSpeed(speed)}
      color={speed === 1 ? 'textPrimary' : 'accent'}
      onPress={() => openSheet(<PlayerSpeedSheet episodeId={episodeId} />)}
    />
  );
}

function selectSleepTimerValue({ playback: { sleepTimer } }) {
  if (sleepTimer?.mode === 'minutes') {
    return `${Math.ceil(sleepTimer.remainingSec / 60)} min`;
  }
  return sleepTimer && 'End';
}

function SleepTimerButton() {
  const { openSheet } = useOverlays();
  const value = useSelector(selectSleepTimerValue);
  const props = {
    icon: Moon,
    label: 'Sleep timer',
    onPress: () => openSheet(<SleepTimerSheet />),
  };
  return value ? (
    <ValueButton {...props} value={value} color="accent" />
  ) : (
    <IconButton {...props} />
  );
}

function NotesSheet({ episode }) {
  return (
    <>
      <SheetTitle title="Notes" description={episode.title} />
      <NotesText episode={episode} />
    </>
  );
}

export function PlayerTools({
  episode,
  isTranscriptShown,
  onToggleTranscript,
}) {
  const styles = useStyles();
  const { openSheet } = useOverlays();
  return (
    <View style={styles.row}>
      <SpeedButton episodeId={episode.id} />
      <SleepTimerButton />
      <IconButton
        icon={List}
        label="Chapters"
        onPress={() => openSheet(<ChaptersSheet episodeId={episode.id} />)}
      />
      <IconButton
        icon={Captions}
        label={isTranscriptShown ? 'Hide transcript' : 'Transcript'}
        variant={isTranscriptShown ? 'filled' : 'plain'}
        iconSize={22}
        onPress={onToggleTranscript}
      />
      <IconButton
        icon={FileText}
        label="Notes"
        onPress={() => openSheet(<NotesSheet episode={episode} />)}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  capsule: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 10,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
