import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { BAR_MAX_FONT_SCALE, sizes, spacing } from '../theme/tokens';
import { Capsule } from './Capsule';
import { IconButton } from './IconButton';
import { Text } from './Text';

const BAR_OVERLAP = sizes.topBar / 2;

/** The top padding of a tab's content, which starts under the middle of the top bar. */
export const TAB_CONTENT_TOP_PADDING = BAR_OVERLAP + spacing.md;

export function TopBarButton(props) {
  return <IconButton variant="outlined" size={34} {...props} />;
}

/** The frame of a tab's first screen. `actions` are `TopBarButton`s. */
export function TabScreen({ title, actions, children }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { barInset } = useLayout();
  return (
    <View style={[styles.fill, { paddingTop: Math.max(top, spacing.xs) }]}>
      <Capsule
        height={sizes.topBar}
        style={[styles.bar, { marginHorizontal: barInset }]}
      >
        <Text
          role="heading"
          variant="barTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.fill}
        >
          {title}
        </Text>
        {actions}
        <TopBarButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Capsule>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    zIndex: 1,
    marginBottom: -BAR_OVERLAP,
    paddingLeft: 18,
    paddingRight: 5,
  },
});
