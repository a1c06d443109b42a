import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';

export function Divider({ style }) {
  return <View style={[useStyles().line, style]} />;
}

const useStyles = createStylesHook(colors => ({
  line: { height: 1, backgroundColor: colors.border },
}));
