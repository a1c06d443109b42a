import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { ContentList } from '../../components/ContentList';
import { DetailScreen } from '../../components/DetailScreen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { FailedFeedRow } from './FailedFeedRow';
import { ImportSummary } from './ImportSummary';

const getFailureKey = failure => failure.podcastId;
const renderFailure = ({ item }) => (
  <FailedFeedRow podcastId={item.podcastId} />
);

function Header({ hasFailures }) {
  const navigation = useNavigation();
  return (
    <View>
      <Text role="heading" variant="pageTitle" style={styles.title}>
        Import
      </Text>
      <ImportSummary />
      <Button
        label="Done"
        style={styles.done}
        onPress={() => navigation.goBack()}
      />
      {hasFailures && (
        <>
          <SectionLabel style={styles.label}>Couldn't load</SectionLabel>
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            These stay in your library. Open one to try again, change its
            address or unsubscribe.
          </Text>
        </>
      )}
    </View>
  );
}

export function ImportScreen() {
  const failures = useSelector(state => state.opmlImport.failures);
  const listedFailures = failures.filter(
    failure => failure.errorCode !== 'offline',
  );
  return (
    <DetailScreen title="Import">
      <ContentList
        data={listedFailures}
        keyExtractor={getFailureKey}
        renderItem={renderFailure}
        ListHeaderComponent={<Header hasFailures={listedFailures.length > 0} />}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.md },
  done: { marginTop: spacing.md },
  label: { marginTop: spacing.xxl, marginBottom: spacing.xxs },
  hint: { marginBottom: spacing.xs },
});
