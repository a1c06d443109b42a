import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { useOverlays } from '../../hooks/useOverlays';
import { useSettings } from '../../hooks/useSettings';
import { OptionSheet, SheetRow } from '../../overlays/sheets/SheetParts';
import { useNewEpisodeCountQuery } from '../../store/libraryEndpoints';
import { spacing } from '../../theme/tokens';
import {
  formatBadgeCount,
  joinDetails,
  MAX_BADGE_COUNT,
} from '../../utils/format';
import { ContinueListeningCard } from './ContinueListeningCard';
import { LibraryNotice } from './LibraryNotice';

const SORT_OPTIONS = [
  { value: 'latestEpisode', label: 'Latest episode' },
  { value: 'title', label: 'Title' },
  { value: 'subscribedAt', label: 'Recently added' },
  { value: 'unplayed', label: 'Most unplayed' },
];

function SortSheet({ onRefresh }) {
  const [settings, updateSettings] = useSettings();
  return (
    <>
      <OptionSheet
        title="Sort podcasts"
        options={SORT_OPTIONS}
        value={settings.librarySort}
        onChange={librarySort => updateSettings({ librarySort })}
      />
      <Divider style={styles.divider} />
      <SheetRow icon={RefreshCw} label="Refresh all" onPress={onRefresh} />
    </>
  );
}

export function LibraryHeader({ listName, onSelectList, onRefresh }) {
  const { openSheet } = useOverlays();
  const { data: newCount } = useNewEpisodeCountQuery(MAX_BADGE_COUNT + 1);
  const labels = {
    podcasts: 'Podcasts',
    new: joinDetails('New', newCount > 0 && formatBadgeCount(newCount)),
    inProgress: 'In progress',
    history: 'History',
  };
  return (
    <View style={styles.header}>
      <LibraryNotice />
      <ContinueListeningCard />
      <View style={styles.filters}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {Object.entries(labels).map(([name, label]) => (
            <Button
              key={name}
              isSmall
              label={label}
              aria-selected={name === listName}
              variant={name === listName ? 'selected' : 'secondary'}
              onPress={() => onSelectList(name)}
            />
          ))}
        </ScrollView>
        {listName === 'podcasts' && (
          <IconButton
            icon={ArrowUpDown}
            iconSize={20}
            label="Sort and refresh"
            onPress={() => openSheet(<SortSheet onRefresh={onRefresh} />)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xxs },
  filters: { flexDirection: 'row', marginRight: -spacing.sm },
  chips: { gap: 6 },
  divider: { marginVertical: spacing.xs },
});
