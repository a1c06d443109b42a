import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { getFeedErrorMessage } from '../../feeds/feedErrors';
import { spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/format';

export function RefreshErrorNotice({ podcast, onRetry }) {
  const navigation = useNavigation();
  const { id: podcastId, refreshErrorCode, lastRefreshedAt } = podcast;
  if (!refreshErrorCode) {
    return null;
  }
  return (
    <Card role="alert" style={styles.card}>
      <Text variant="rowTitle" color="danger">
        Couldn't update this podcast.
      </Text>
      <Text variant="caption" color="textSecondary">
        {getFeedErrorMessage(refreshErrorCode)}
        {lastRefreshedAt !== null &&
          ` Last updated: ${formatDate(lastRefreshedAt)}.`}
      </Text>
      <View style={styles.actions}>
        <Button
          isSmall
          variant="secondary"
          label="Try again"
          onPress={onRetry}
        />
        {refreshErrorCode !== 'offline' && (
          <Button
            isSmall
            variant="secondary"
            label={
              refreshErrorCode === 'unauthorized'
                ? 'Enter password'
                : 'Change feed URL'
            }
            onPress={() => navigation.navigate('FeedAddress', { podcastId })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginBottom: spacing.xs, paddingBottom: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginTop: spacing.xxs,
  },
});
