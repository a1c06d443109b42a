import { useNavigation } from '@react-navigation/native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PlayButton } from '../../components/episodes/PlayButton';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MediaRow } from '../../components/MediaRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SwipeableRow } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import { useAccessibilityActions } from '../../hooks/useAccessibilityActions';
import { useLayout } from '../../hooks/useLayout';
import { useOverlays } from '../../hooks/useOverlays';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { joinDetails } from '../../utils/format';
import { useDownloadStatus } from './useDownloadStatus';

/** Aligns a round button, which is smaller than its touch target, with the gutter. */
const TOUCH_TARGET_INSET = 3;

function StatusLines({ status: { text, icon, progress, cause } }) {
  return (
    <>
      <View style={styles.line}>
        {icon && <Icon icon={icon} size={15} color="textSecondary" />}
        {progress !== undefined && <ProgressBar progress={progress} />}
        <Text
          variant="caption"
          color={cause ? 'danger' : 'textSecondary'}
          style={styles.text}
        >
          {text}
        </Text>
      </View>
      {cause && (
        <Text variant="caption" color="textSecondary">
          {cause}
        </Text>
      )}
    </>
  );
}

function Controls({ episode, isHeldBack }) {
  const { downloads } = useServices();
  const runAction = useRunAction();
  if (episode.downloadState === 'done') {
    return <PlayButton episode={episode} />;
  }
  if (episode.downloadState === 'failed') {
    return (
      <Button
        isSmall
        variant="secondary"
        label="Retry"
        aria-label={`Retry ${episode.title}`}
        style={styles.retry}
        onPress={() => runAction(() => downloads.retry(episode.id))}
      />
    );
  }
  return (
    <>
      {isHeldBack && (
        <IconButton
          icon={ArrowDownToLine}
          variant="outlined"
          color="accent"
          iconSize={16}
          label={`Download ${episode.title} now`}
          onPress={() => runAction(() => downloads.enqueue(episode.id))}
        />
      )}
      <IconButton
        icon={X}
        variant="outlined"
        color="accent"
        iconSize={16}
        label={`Cancel download of ${episode.title}`}
        onPress={() => runAction(() => downloads.remove(episode.id))}
      />
    </>
  );
}

export const DownloadRow = memo(function DownloadRowContent({ episode }) {
  const navigation = useNavigation();
  const { downloads } = useServices();
  const { openEpisodeActions } = useOverlays();
  const { gutter } = useLayout();
  const status = useDownloadStatus(episode);
  const remove = () => downloads.remove(episode.id);
  const openActions = () => openEpisodeActions(episode.id);
  const accessibilityProps = useAccessibilityActions([
    { label: 'Delete download', onPress: remove },
    { label: 'More actions', onPress: openActions },
  ]);

  return (
    <SwipeableRow actionLabel="Delete" onAction={remove}>
      {({ isRevealed }) => (
        <MediaRow
          artworkSource={episode}
          title={episode.title}
          titleLineCount={2}
          details={<StatusLines status={status} />}
          label={joinDetails(
            episode.title,
            episode.podcastTitle,
            status.text,
            status.cause,
          )}
          trailing={
            <Controls episode={episode} isHeldBack={status.isHeldBack} />
          }
          style={{
            paddingLeft: gutter,
            paddingRight: gutter - TOUCH_TARGET_INSET,
          }}
          onPress={() =>
            navigation.navigate('Episode', { episodeId: episode.id })
          }
          onLongPress={openActions}
          disabled={isRevealed}
          {...accessibilityProps}
        />
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  retry: { marginHorizontal: TOUCH_TARGET_INSET },
});
