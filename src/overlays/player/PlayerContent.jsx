import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState } from '../../components/EmptyState';
import { useRootSize } from '../../hooks/useLayout';
import { spacing } from '../../theme/tokens';
import { EpisodeHeading } from './EpisodeHeading';
import { PlayerArtwork } from './PlayerArtwork';
import { PlayerHeader } from './PlayerHeader';
import { PlayerNotices } from './PlayerNotices';
import { PlayerTools } from './PlayerTools';
import { Scrubber } from './Scrubber';
import { TranscriptView } from './TranscriptView';
import { TransportControls } from './TransportControls';
import { UpNextCard } from './UpNextCard';

const COMPACT_HEIGHT = 700;

function PlayerBody({ episode, isTranscriptShown, onToggleTranscript }) {
  const { width, height } = useRootSize();
  const isWide = width > height;
  const isCompact = height < COMPACT_HEIGHT;
  const hasDetails = isWide || !isTranscriptShown;
  return (
    <View style={[styles.body, isWide && styles.wideBody]}>
      <View style={styles.media}>
        {/* Notices may cover the artwork, but not the transcript's controls. */}
        <View
          style={
            isTranscriptShown ? styles.transcript : StyleSheet.absoluteFill
          }
        >
          {isTranscriptShown ? (
            <View style={StyleSheet.absoluteFill}>
              <TranscriptView key={episode.id} episode={episode} />
            </View>
          ) : (
            <PlayerArtwork episode={episode} />
          )}
        </View>
        <PlayerNotices />
      </View>
      <View style={isWide && styles.wideControls}>
        {hasDetails && (
          <EpisodeHeading episode={episode} isCompact={isCompact} />
        )}
        <Scrubber key={episode.id} />
        <TransportControls isCompact={isCompact} />
        <PlayerTools
          episode={episode}
          isTranscriptShown={isTranscriptShown}
          onToggleTranscript={onToggleTranscript}
        />
        {hasDetails && (
          <UpNextCard episodeId={episode.id} isCompact={isCompact} />
        )}
      </View>
    </View>
  );
}

/** The body scrolls only when large text makes it overflow; otherwise dragging it closes the Player. */
export function PlayerContent({ episodeQuery, createDragGesture, onClose }) {
  const { data: episode, error, refetch } = episodeQuery;
  const insets = useSafeAreaInsets();
  const [isTranscriptShown, setIsTranscriptShown] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, safeArea]}>
      <GestureDetector gesture={createDragGesture(true)}>
        <View collapsable={false}>
          <PlayerHeader
            episode={episode}
            showsTitle={isTranscriptShown}
            onClose={onClose}
          />
        </View>
      </GestureDetector>
      <ScrollView
        scrollEnabled={isOverflowing}
        contentContainerStyle={styles.grow}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
      >
        <GestureDetector
          gesture={createDragGesture(!isOverflowing && !isTranscriptShown)}
        >
          <View
            collapsable={false}
            style={[styles.grow, { paddingBottom: insets.bottom + spacing.sm }]}
          >
            {episode && (
              <PlayerBody
                episode={episode}
                isTranscriptShown={isTranscriptShown}
                onToggleTranscript={() =>
                  setIsTranscriptShown(!isTranscriptShown)
                }
              />
            )}
            {!episode && error && (
              <ErrorState error={error} onRetry={refetch} />
            )}
          </View>
        </GestureDetector>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 600,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  wideBody: { maxWidth: 1040, flexDirection: 'row', gap: spacing.xxl },
  media: { flex: 1, minHeight: 132, justifyContent: 'flex-end' },
  transcript: { flex: 1, minHeight: 132 },
  wideControls: { flex: 1, justifyContent: 'center' },
});
