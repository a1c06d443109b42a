import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Rss from 'lucide-react-native/icons/rss';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/format';

function describeFetching({ status, addedCount, fetchedCount, failures }) {
  if (addedCount === 0) {
    return { icon: Check, text: 'This file has no new podcasts.' };
  }
  if (failures.some(failure => failure.errorCode === 'offline')) {
    return { icon: WifiOff, text: "Episodes load once you're online." };
  }
  if (status === 'fetching') {
    return {
      icon: Rss,
      text: `Loading episodes · ${fetchedCount} of ${addedCount}`,
      progress: fetchedCount / addedCount,
    };
  }
  const loadedCount = addedCount - failures.length;
  return {
    icon: Check,
    text: `${formatCount(loadedCount, 'podcast')} ready to play.`,
  };
}

function describeImport(state) {
  if (state.status === 'saving') {
    return {
      icon: Rss,
      title: 'Adding podcasts…',
      text: 'This takes a moment.',
    };
  }
  if (state.status === 'idle') {
    return {
      icon: CircleAlert,
      title: 'The import stopped',
      text: 'Import the file again to add the rest.',
    };
  }
  return {
    title: `Added ${state.addedCount}, skipped ${state.skippedCount}.`,
    ...describeFetching(state),
  };
}

export function ImportSummary() {
  const styles = useStyles();
  const state = useSelector(({ opmlImport }) => opmlImport);
  const { icon, title, text, progress } = describeImport(state);
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} size={56} style={styles.badge} />
      <Text role="alert" variant="section" style={styles.text}>
        {title}
      </Text>
      <Text variant="paragraph" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      {progress !== undefined && (
        <>
          <ProgressBar
            progress={progress}
            width="100%"
            height={6}
            style={styles.progress}
          />
          <Text variant="caption" color="textSecondary" style={styles.text}>
            You can leave this screen. Loading continues.
          </Text>
        </>
      )}
      {state.skippedCount > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          Duplicates, podcasts you already follow and invalid addresses are
          skipped.
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { alignItems: 'center', gap: spacing.xxs, padding: spacing.lg },
  badge: { marginBottom: spacing.xs },
  text: { textAlign: 'center' },
  progress: { marginVertical: spacing.xs },
  footnote: {
    alignSelf: 'stretch',
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    textAlign: 'center',
  },
}));
