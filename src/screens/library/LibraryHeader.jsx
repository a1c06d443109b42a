import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import History from 'lucide-react-native/icons/history';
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

function OptionsSheet({ onRefresh, onOpenHistory }) {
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
      <SheetRow
        icon={History}
        label="Listening history"
        onPress={onOpenHistory}
      />
      <SheetRow icon={RefreshCw} label="Refresh all" onPress={onRefresh} />
    </>
  );
}

export function LibraryHeader({ listName, onSelectList, onRefresh }) {
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const openHistory = () => navigation.navigate('History');
  const { data: newCount } = useNewEpisodeCountQuery(MAX_BADGE_COUNT + 1);
  const labels = {
    podcasts: 'Podcasts',
    new: joinDetails('New', newCount > 0 && formatBadgeCount(newCount)),
    inProgress: 'In progress',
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
        {listName === 'podcasts' ? (
          <IconButton
            icon={ArrowUpDown}
            iconSize={20}
            label="Library options"
            onPress={() =>
              openSheet(
                <OptionsSheet
                  onRefresh={onRefresh}
                  onOpenHistory={openHistory}
                />,
              )
            }
          />
        ) : (
          <IconButton
            icon={History}
            iconSize={20}
            label="Listening history"
            onPress={openHistory}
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
