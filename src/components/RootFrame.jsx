import { useState } from 'react';
import { StatusBar, View } from 'react-native';
import { RootSizeContext } from '../hooks/useLayout';
import { createStylesHook, useColors } from '../theme/ThemeContext';

/** Paints the background, styles the status bar and shares the app's size. */
export function RootFrame({ children }) {
  const styles = useStyles();
  const { isDark } = useColors();
  const [size, setSize] = useState(null);
  return (
    <View
      style={styles.frame}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {size && <RootSizeContext value={size}>{children}</RootSizeContext>}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
