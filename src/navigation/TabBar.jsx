import { StyleSheet, View } from 'react-native';
import { BackgroundFade } from '../components/BackgroundFade';
import { Capsule } from '../components/Capsule';
import { Icon } from '../components/Icon';
import { ScalePressable } from '../components/ScalePressable';
import { Text } from '../components/Text';
import { useLayout } from '../hooks/useLayout';
import { BAR_MAX_FONT_SCALE, sizes, spacing } from '../theme/tokens';
import { MiniPlayer } from './MiniPlayer';

function TabButton({ tab, isSelected, onPress }) {
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <ScalePressable
      role="tab"
      aria-label={tab.title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={tab.icon} color={color} />
      <Text
        variant="overline"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.label}
      >
        {tab.title}
      </Text>
    </ScalePressable>
  );
}

export function TabBar({ tabs, state, navigation }) {
  const { barInset, tabBarBottom } = useLayout();

  function selectTab(route) {
    // The selected tab's stack answers this event by returning to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      style={[
        styles.bars,
        { paddingHorizontal: barInset, paddingBottom: tabBarBottom },
      ]}
    >
      <BackgroundFade topOpacity={0} opaqueOffset={0.35} />
      <MiniPlayer />
      <Capsule role="tablist" height={sizes.tabBar} style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            tab={tabs[index]}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </Capsule>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', left: 0, right: 0, bottom: 0, gap: spacing.xs },
  tabs: { paddingHorizontal: spacing.xs },
  tab: {
    flex: 1,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 9.5, lineHeight: 13, letterSpacing: 0.5 },
});
