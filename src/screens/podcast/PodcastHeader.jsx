import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { RowPressable } from '../../components/RowPressable';
import { Text } from '../../components/Text';
import { ToggleIndicator } from '../../components/ToggleIndicator';
import { useLayout } from '../../hooks/useLayout';
import { getPodcastTitle } from '../../library/podcastTitle';
import { shadows, sizes, spacing } from '../../theme/tokens';
import { formatCount, joinDetails } from '../../utils/format';
import { useToggleSubscription } from './useToggleSubscription';
import { useUpdatePreferences } from './useUpdatePreferences';

/** Matches a title that is long, or has a word too long for one line of a headline. */
const LONG_TITLE_PATTERN = /.{33}|\S{13}/;
/** The title shares its row with the artwork, where larger words would break. */
const TITLE_MAX_FONT_SCALE = 1.4;
const COLLAPSED_DESCRIPTION_LENGTH = 88;

function Description({ text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (text.length <= COLLAPSED_DESCRIPTION_LENGTH) {
    return <Text color="textSecondary">{text}</Text>;
  }
  const excerpt = text
    .replace(/\s+/g, ' ')
    .slice(0, COLLAPSED_DESCRIPTION_LENGTH)
    .replace(/[,.;:]? \S{0,20}$/, '');
  return (
    <RowPressable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.description}
    >
      <Text color="textSecondary">
        {isExpanded ? `${text} ` : `${excerpt}… `}
        <Text variant="label" color="accent">
          {isExpanded ? 'Less' : 'More'}
        </Text>
      </Text>
    </RowPressable>
  );
}

function AutoDownloadToggle({ podcast }) {
  const updatePreferences = useUpdatePreferences(podcast.id);
  return (
    <RowPressable
      role="switch"
      aria-label="Auto-download"
      aria-checked={podcast.autoDownload}
      onPress={() => updatePreferences({ autoDownload: !podcast.autoDownload })}
      style={styles.toggle}
    >
      <Text variant="caption" color="textSecondary">
        Auto-download
      </Text>
      <ToggleIndicator isOn={podcast.autoDownload} />
    </RowPressable>
  );
}

export function PodcastHeader({ podcast }) {
  const { contentWidth } = useLayout();
  const toggleSubscription = useToggleSubscription(podcast);
  const { author, description, subscribed, episodeCount } = podcast;
  const title = getPodcastTitle(podcast);
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Artwork
          source={podcast}
          size={Math.min(Math.round(contentWidth * 0.36), 168)}
          style={styles.artwork}
        />
        <View style={styles.titles}>
          <Text variant="overline" numberOfLines={2}>
            {joinDetails(
              podcast.category,
              episodeCount > 0 && formatCount(episodeCount, 'episode'),
            )}
          </Text>
          <Text
            role="heading"
            variant={LONG_TITLE_PATTERN.test(title) ? 'cardTitle' : 'headline'}
            numberOfLines={4}
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
          >
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {author}
          </Text>
        </View>
      </View>
      {description !== '' && <Description text={description} />}
      <View style={styles.controls}>
        <Button
          icon={subscribed ? Check : Plus}
          label={subscribed ? 'Subscribed' : 'Subscribe'}
          accessibilityHint={subscribed ? 'Unsubscribes' : undefined}
          variant={subscribed ? 'secondary' : 'primary'}
          onPress={toggleSubscription}
        />
        {subscribed && <AutoDownloadToggle podcast={podcast} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  artwork: { boxShadow: shadows.raised },
  titles: { flex: 1, gap: spacing.xxs },
  description: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xxs,
  },
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
