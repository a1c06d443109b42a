import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';
import { Icon } from './Icon';

export function IconBadge({ icon, size = 52, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size }, style]}>
      <Icon icon={icon} size={Math.round(size * 0.46)} color="accent" />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.accentSurface,
  },
}));
