import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useRootSize } from '../hooks/useLayout';
import { createStylesHook } from '../theme/ThemeContext';
import { radii, shadows, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const MIN_HEIGHT_FOR_ILLUSTRATION = 640;

function SideTile({ icon, style }) {
  return (
    <View style={[useStyles().tile, style]}>
      <Icon icon={icon} size={38} color="accent" />
    </View>
  );
}

function Illustration({ icon, sideIcons }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      {sideIcons && <SideTile icon={sideIcons[0]} style={styles.leftTile} />}
      <View style={[styles.tile, styles.centerTile]}>
        <Icon icon={icon} size={40} color="accent" />
      </View>
      {sideIcons && <SideTile icon={sideIcons[1]} style={styles.rightTile} />}
    </View>
  );
}

/** Explains why there is no content. The children are its buttons. */
export function EmptyState({
  icon,
  sideIcons,
  title,
  titleVariant = 'headline',
  message,
  children,
}) {
  const styles = useStyles();
  const { height } = useRootSize();
  return (
    <View style={styles.container}>
      {icon && height >= MIN_HEIGHT_FOR_ILLUSTRATION && (
        <Illustration icon={icon} sideIcons={sideIcons} />
      )}
      <Text role="heading" variant={titleVariant} style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text variant="paragraph" color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      icon={CircleAlert}
      title="Couldn't load this"
      message={error.userMessage}
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xl,
  },
  illustration: { flexDirection: 'row', marginVertical: spacing.xxl },
  tile: {
    width: 102,
    height: 102,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.largeArtwork,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.accentSurface,
  },
  centerTile: {
    zIndex: 1,
    marginHorizontal: -spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  leftTile: { transform: [{ translateY: 14 }, { rotate: '-10deg' }] },
  rightTile: { transform: [{ translateY: 14 }, { rotate: '10deg' }] },
  text: { maxWidth: 290, textAlign: 'center' },
  actions: {
    width: '100%',
    maxWidth: 266,
    gap: 10,
    marginTop: spacing.md,
  },
}));
