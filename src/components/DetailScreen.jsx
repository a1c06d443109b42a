import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { ScrollListenerContext } from '../hooks/useScrollListener';
import { BAR_MAX_FONT_SCALE, spacing } from '../theme/tokens';
import { ArtworkBackdrop } from './ArtworkBackdrop';
import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TITLE_SCROLL_OFFSET = 48;

/** Fades out on scrolling, because links and captions lack contrast on it. */
function Backdrop({ source, isVisible }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0),
  }));
  return (
    <Animated.View style={[styles.backdrop, fadeStyle]}>
      <ArtworkBackdrop source={source} />
    </Animated.View>
  );
}

/**
 * The frame of a pushed screen: a back button, `actions`, and room for the
 * keyboard. `title` appears in the bar once the content's heading scrolls away.
 */
export function DetailScreen({ title, actions, backdropSource, children }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { gutter } = useLayout();
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll = useCallback(({ nativeEvent }) => {
    setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET);
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {backdropSource && (
        <Backdrop source={backdropSource} isVisible={!isScrolled} />
      )}
      <View
        style={[
          styles.bar,
          { marginTop: top, marginHorizontal: gutter - spacing.sm },
        ]}
      >
        <IconButton
          icon={ChevronLeft}
          iconSize={24}
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <Text
          aria-hidden
          variant="cardTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.fill}
        >
          {isScrolled && title}
        </Text>
        {actions}
      </View>
      <Divider style={!isScrolled && styles.hidden} />
      <View style={styles.fill}>
        <ScrollListenerContext value={handleScroll}>
          {children}
        </ScrollListenerContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0 },
  backdrop: {
    position: 'absolute',
    width: '100%',
    height: 300,
    pointerEvents: 'none',
  },
  bar: { height: 48, flexDirection: 'row', alignItems: 'center' },
});
