import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { RowPressable } from '../../components/RowPressable';
import { Text } from '../../components/Text';
import { useOverlays } from '../../hooks/useOverlays';
import { OptionSheet } from '../../overlays/sheets/SheetParts';
import { sizes, spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/format';
import { useUpdatePreferences } from './useUpdatePreferences';

const ORDER_OPTIONS = [
  { value: false, label: 'Newest first' },
  { value: true, label: 'Oldest first' },
];
const FILTER_OPTIONS = [
  { value: false, label: 'All episodes' },
  { value: true, label: 'Unplayed only' },
];

export function EpisodeListHeading({
  podcast,
  isUnplayedOnly,
  onChangeFilter,
}) {
  const { openSheet } = useOverlays();
  const updatePreferences = useUpdatePreferences(podcast.id);
  const summary = joinDetails(
    isUnplayedOnly && 'Unplayed',
    ORDER_OPTIONS.find(({ value }) => value === podcast.isOldestFirst).label,
  );

  const openOptions = () =>
    openSheet(
      <View style={styles.sheet}>
        <OptionSheet
          title="Order"
          options={ORDER_OPTIONS}
          value={podcast.isOldestFirst}
          onChange={isOldestFirst => updatePreferences({ isOldestFirst })}
        />
        <OptionSheet
          title="Show"
          options={FILTER_OPTIONS}
          value={isUnplayedOnly}
          onChange={onChangeFilter}
        />
      </View>,
    );

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="section">
          Episodes
        </Text>
        <RowPressable
          aria-label={`Order and filter, ${summary}`}
          onPress={openOptions}
          style={styles.options}
        >
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
          <Icon icon={ChevronDown} size={18} color="textSecondary" />
        </RowPressable>
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  options: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  sheet: { gap: spacing.sm },
});
