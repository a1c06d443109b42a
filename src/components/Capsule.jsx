import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { radii, shadows } from '../theme/tokens';

/** The floating surface of the top bar, the mini-player and the tab bar. */
export function Capsule({ height, style, ...props }) {
  return <View style={[useStyles().capsule, { height }, style]} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.barBorder,
    backgroundColor: colors.bar,
    boxShadow: shadows.bar,
  },
}));
