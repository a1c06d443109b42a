import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { RowPressable } from '../../components/RowPressable';
import { Text } from '../../components/Text';
import { usePlaybackCommand } from '../../hooks/usePlaybackCommand';
import { useTranscriptQuery } from '../../store/playerEndpoints';
import { createStylesHook } from '../../theme/ThemeContext';
import { fonts, radii, sizes, spacing } from '../../theme/tokens';
import { TimedTextStatus } from './TimedTextStatus';
import { useCurrentIndex } from './useCurrentIndex';

const CURRENT_CUE_VIEW_POSITION = 0.3;

const CueRow = memo(function CueRow({ cue, showsSpeaker, isCurrent, onPress }) {
  const styles = useStyles();
  return (
    <RowPressable
      aria-selected={isCurrent}
      accessibilityHint="Plays from here"
      style={[styles.cue, isCurrent && styles.currentCue]}
      onPress={() => onPress(cue)}
    >
      {showsSpeaker && (
        <Text variant="overline" color={isCurrent ? 'textPrimary' : 'accent'}>
          {cue.speaker}
        </Text>
      )}
      <Text
        color={isCurrent ? 'textPrimary' : 'textSecondary'}
        style={styles.cueText}
      >
        {cue.text}
      </Text>
    </RowPressable>
  );
});

/** Keeps the current cue in view, until the listener scrolls away. */
function CueList({ episodeId, cues }) {
  const styles = useStyles();
  const runCommand = usePlaybackCommand();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const currentIndex = useCurrentIndex(cues);
  const [initialIndex] = useState(Math.max(0, currentIndex - 1));
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);

  useEffect(() => {
    if (isLoaded && isFollowing) {
      listRef.current.scrollToIndex({
        index: Math.max(0, currentIndex),
        viewPosition: CURRENT_CUE_VIEW_POSITION,
        animated: !isMotionReduced,
      });
    }
  }, [currentIndex, isLoaded, isFollowing, isMotionReduced]);

  const playCue = useCallback(
    async ({ startSec }) => {
      await runCommand(playback =>
        playback.playEpisode(episodeId, { startSec }),
      );
      setIsFollowing(true);
    },
    [episodeId, runCommand],
  );

  const renderCue = ({ item: cue, index }) => (
    <CueRow
      cue={cue}
      showsSpeaker={
        Boolean(cue.speaker) && cue.speaker !== cues[index - 1]?.speaker
      }
      isCurrent={index === currentIndex}
      onPress={playCue}
    />
  );

  return (
    <>
      <FlashList
        ref={listRef}
        nestedScrollEnabled
        data={cues}
        renderItem={renderCue}
        initialScrollIndex={initialIndex}
        contentContainerStyle={styles.cues}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => setIsFollowing(false)}
      />
      {!isFollowing && (
        <Button
          isSmall
          variant="selected"
          label="Follow playback"
          style={styles.followButton}
          onPress={() => setIsFollowing(true)}
        />
      )}
    </>
  );
}

export function TranscriptView({ episode }) {
  const styles = useStyles();
  const query = useTranscriptQuery(episode.id);
  const cues = query.currentData ?? [];
  return (
    <View role="region" aria-label="Transcript" style={styles.card}>
      {cues.length > 0 ? (
        <CueList episodeId={episode.id} cues={cues} />
      ) : (
        <ScrollView contentContainerStyle={styles.status}>
          <TimedTextStatus
            query={query}
            emptyTitle="No transcript"
            emptyMessage="The publisher hasn't provided one for this episode."
            errorTitle="Couldn't load the transcript"
          />
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: -spacing.xs,
    marginVertical: spacing.xxs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  status: { flexGrow: 1, paddingHorizontal: spacing.lg },
  cues: { padding: spacing.xs },
  cue: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  currentCue: { backgroundColor: colors.accentSurface },
  cueText: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 25 },
  followButton: { position: 'absolute', top: spacing.xxs, alignSelf: 'center' },
}));
