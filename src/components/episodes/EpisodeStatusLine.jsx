import Check from 'lucide-react-native/icons/check';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import ListMusic from 'lucide-react-native/icons/list-music';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

function StatusIcon({ icon }) {
  return <Icon icon={icon} size={15} color="textSecondary" />;
}

/** Shows the result of `useEpisodeDescription`. */
export function EpisodeStatusLine({ description }) {
  const { text, downloadText, progress } = description;
  return (
    <View style={styles.line}>
      {description.isPlayed && <StatusIcon icon={Check} />}
      {progress > 0 && !downloadText && <ProgressBar progress={progress} />}
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.text}
      >
        {text}
        {text && downloadText && ' · '}
        <Text
          variant="caption"
          color={description.hasFailedDownload ? 'danger' : 'textSecondary'}
        >
          {downloadText}
        </Text>
      </Text>
      {description.isDownloaded && <StatusIcon icon={CircleArrowDown} />}
      {description.isQueued && <StatusIcon icon={ListMusic} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
