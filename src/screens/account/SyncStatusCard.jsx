import { format } from 'date-fns/format';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { formatCount, formatDate } from '../../utils/format';

function describeStatus(syncState, isConnected) {
  const { isSyncing, errorMessage, pendingCount, rejectedCount } = syncState;
  if (!isConnected) {
    const detail = "Changes are kept, and sync when you're back online.";
    return { icon: CloudOff, title: 'Offline', detail };
  }
  if (errorMessage) {
    return { icon: CloudAlert, title: "Couldn't sync", detail: errorMessage };
  }
  if (rejectedCount > 0) {
    const changes = formatCount(rejectedCount, 'change');
    const detail = `The server refused ${changes}. This device still has everything.`;
    return { icon: CloudAlert, title: 'Partly synced', detail };
  }
  if (pendingCount > 0 || syncState.lastSyncAt === null) {
    const title = isSyncing ? 'Syncing…' : 'Waiting to sync';
    return { icon: CloudUpload, title, detail: 'Changes sync on their own.' };
  }
  const detail = 'Podcasts and positions are in sync.';
  return { icon: CloudCheck, title: 'Up to date', detail };
}

const formatSyncTime = time =>
  time === null ? 'Not yet' : `${formatDate(time)}, ${format(time, 'HH:mm')}`;

function DetailRow({ label, value }) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.detailRow}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="rowTitle">{value}</Text>
    </View>
  );
}

export function SyncStatusCard() {
  const { sync } = useServices();
  const syncState = useSelector(state => state.sync);
  const isConnected = useSelector(state => state.network.isConnected);
  const { icon, title, detail } = describeStatus(syncState, isConnected);
  const unsentCount = syncState.pendingCount + syncState.rejectedCount;

  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.status}>
        <IconBadge icon={icon} size={44} />
        <View style={styles.statusText}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
      </View>
      <Divider />
      <DetailRow
        label="Last sync"
        value={formatSyncTime(syncState.lastSyncAt)}
      />
      <DetailRow
        label="Pending changes"
        value={unsentCount === 0 ? 'None' : unsentCount.toLocaleString('en')}
      />
      <Button
        icon={RefreshCw}
        label="Sync now"
        disabled={!isConnected}
        isLoading={syncState.isSyncing}
        onPress={sync.syncNow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flex: 1, gap: 1 },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
