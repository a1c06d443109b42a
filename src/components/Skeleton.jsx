import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';

export function SkeletonBlock({ width, height = 12, style }) {
  return <View style={[useStyles().block, { width, height }, style]} />;
}

export function SkeletonRows({ rowCount = 6, hasArtwork = true }) {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}
        >
          {hasArtwork && (
            <SkeletonBlock width={sizes.rowArtwork} height={sizes.rowArtwork} />
          )}
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 ? '58%' : '76%'} height={14} />
            <SkeletonBlock width="36%" />
          </View>
        </View>
      ))}
    </View>
  );
}

/** The outline of a podcast or an episode: artwork and a title, above lines of text. */
export function SkeletonDetails() {
  const styles = useStyles();
  return (
    <>
      <View style={styles.header}>
        <SkeletonBlock width={112} height={112} />
        <View style={styles.lines}>
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="84%" height={24} />
        </View>
      </View>
      <SkeletonRows hasArtwork={false} />
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  block: { borderRadius: radii.artwork, backgroundColor: colors.border },
  row: {
    height: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xs },
}));
