import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { BackHandler, ScrollView, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RowPressable } from '../../components/RowPressable';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

export const RAIL_WIDTH = 184;

export function SetupRail({ panes, selectedName, onSelect }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.rail} contentContainerStyle={styles.content}>
      {/* Many cars have no system Back button. */}
      <RowPressable
        aria-label="Close setup"
        style={styles.item}
        onPress={() => BackHandler.exitApp()}
      >
        <Icon icon={ChevronLeft} />
        <Text variant="barTitle">milepost</Text>
      </RowPressable>
      <View role="tablist">
        {Object.entries(panes).map(([name, { title, icon }]) => (
          <RowPressable
            key={name}
            role="tab"
            aria-selected={name === selectedName}
            style={[styles.item, name === selectedName && styles.selected]}
            onPress={() => onSelect(name)}
          >
            <Icon icon={icon} />
            <Text variant="rowTitle" style={styles.label}>
              {title}
            </Text>
          </RowPressable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  rail: { flexGrow: 0, width: RAIL_WIDTH, backgroundColor: colors.surface },
  content: { gap: spacing.xs, padding: spacing.sm },
  item: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
  },
  selected: { backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 },
}));
