import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { Artwork } from './Artwork';
import { RowPressable } from './RowPressable';
import { Text } from './Text';

export const LINE_GAP = 2;

/**
 * Artwork, a title and a line of details as one button, followed by `trailing`
 * controls. `details` is a string or an element; `label` is read by screen readers.
 */
export function MediaRow({
  artworkSource,
  overline,
  title,
  titleColor,
  titleLineCount = 1,
  details,
  label = title,
  trailing,
  style,
  ...pressableProps
}) {
  return (
    <View style={[styles.row, style]}>
      <RowPressable aria-label={label} style={styles.main} {...pressableProps}>
        {artworkSource && (
          <Artwork source={artworkSource} size={sizes.rowArtwork} />
        )}
        <View style={styles.text}>
          {Boolean(overline) && (
            <Text variant="overline" color="textSecondary" numberOfLines={1}>
              {overline}
            </Text>
          )}
          <Text
            variant="rowTitle"
            color={titleColor}
            numberOfLines={titleLineCount}
          >
            {title}
          </Text>
          {typeof details === 'string' ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {details}
            </Text>
          ) : (
            details
          )}
        </View>
      </RowPressable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  main: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: spacing.xxs,
  },
  text: { flex: 1, gap: LINE_GAP },
});
