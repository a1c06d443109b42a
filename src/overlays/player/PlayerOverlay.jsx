import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { ArtworkBackdrop } from '../../components/ArtworkBackdrop';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useEpisodeQuery } from '../../store/libraryEndpoints';
import { createStylesHook } from '../../theme/ThemeContext';
import { shadows } from '../../theme/tokens';
import { PlayerContent } from './PlayerContent';
import { useSlideTransition } from './useSlideTransition';

function PlayerPanel({ isOpen, onClose, onClosed }) {
  const styles = useStyles();
  const episodeId = useSelector(state => state.playback.episodeId);
  // The query keeps its last result, so the episode stays visible while the panel leaves.
  const episodeQuery = useEpisodeQuery(episodeId ?? skipToken);
  const { slideStyle, createDragGesture } = useSlideTransition({
    isOpen,
    onClose,
    onClosed,
  });
  useBackHandler(onClose);

  useEffect(() => {
    if (episodeId === null) {
      onClose();
    }
  }, [episodeId, onClose]);

  return (
    <Animated.View
      role="dialog"
      aria-label="Player"
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.panel, slideStyle]}
    >
      {episodeQuery.data && <ArtworkBackdrop source={episodeQuery.data} />}
      <PlayerContent
        episodeQuery={episodeQuery}
        createDragGesture={createDragGesture}
        onClose={onClose}
      />
    </Animated.View>
  );
}

/** The full-screen Player. It stays mounted until its closing animation ends. */
export function PlayerOverlay({ isOpen, onClose }) {
  const [isMounted, setIsMounted] = useState(isOpen);
  const unmount = useCallback(() => setIsMounted(false), []);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  return (
    isMounted && (
      <PlayerPanel isOpen={isOpen} onClose={onClose} onClosed={unmount} />
    )
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    overflow: 'hidden',
    backgroundColor: colors.background,
    boxShadow: shadows.raised,
  },
}));
