import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { getPodcastTitle } from '../../library/podcastTitle';
import { createStylesHook } from '../../theme/ThemeContext';
import { BAR_MAX_FONT_SCALE, fonts, radii, spacing } from '../../theme/tokens';
import { formatBadgeCount, joinDetails } from '../../utils/format';

function Badge({ text, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="time"
        color="onAccent"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.badgeText}
      >
        {text}
      </Text>
    </View>
  );
}

export const PodcastTile = memo(function PodcastTileContent({ podcast, size }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: podcastId, unplayedCount, refreshErrorCode } = podcast;
  const title = getPodcastTitle(podcast);
  const hasFailed = refreshErrorCode !== null && refreshErrorCode !== 'offline';
  return (
    <ScalePressable
      aria-label={joinDetails(
        title,
        unplayedCount > 0 && `${unplayedCount} unplayed`,
        hasFailed && "Couldn't update",
      )}
      onPress={() => navigation.navigate('Podcast', { podcastId })}
      style={[styles.tile, { width: size }]}
    >
      <Artwork source={podcast} size={size} />
      <Text variant="label" numberOfLines={1}>
        {title}
      </Text>
      {unplayedCount > 0 && !hasFailed && (
        <Badge
          text={formatBadgeCount(unplayedCount)}
          style={styles.countBadge}
        />
      )}
      {hasFailed && <Badge text="!" style={styles.failureBadge} />}
    </ScalePressable>
  );
});

const useStyles = createStylesHook(colors => ({
  tile: { alignSelf: 'center', gap: 6, marginVertical: spacing.xs - 1 },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 25,
    paddingHorizontal: 5,
    paddingVertical: 2.5,
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.background,
  },
  countBadge: { backgroundColor: colors.accent },
  failureBadge: { backgroundColor: colors.danger },
  badgeText: { fontFamily: fonts.semibold, textAlign: 'center' },
}));
