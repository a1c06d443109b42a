import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DetailScreen } from '../../components/DetailScreen';
import { PendingScreen } from '../../components/PendingScreen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useOverlays } from '../../hooks/useOverlays';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useServices } from '../../hooks/useServices';
import { usePodcastQuery } from '../../store/libraryEndpoints';
import { spacing } from '../../theme/tokens';
import { getUserMessage } from '../../utils/errors';

/** Runs `save`, and returns to the previous screen when it succeeds. */
function useSave(save, successMessage) {
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const [error, setError] = useState();
  const [isSaving, submit] = usePendingAction(async () => {
    setError(undefined);
    try {
      await save();
      showToast({ message: successMessage });
      navigation.goBack();
    } catch (saveError) {
      setError(getUserMessage(saveError));
    }
  });
  return { isSaving, error, submit };
}

function AddressForm({ podcast }) {
  const { feeds } = useServices();
  const [feedUrl, setFeedUrl] = useState(podcast.feedUrl);
  const { isSaving, error, submit } = useSave(
    () => feeds.replaceFeedUrl(podcast.id, feedUrl),
    'Feed URL changed',
  );
  const isChanged = feedUrl.trim() !== podcast.feedUrl;
  useDiscardConfirmation(isChanged && !isSaving);
  return (
    <View style={styles.form}>
      <TextField
        label="Feed URL"
        hint="Your positions, queue and downloads are kept."
        inputMode="url"
        value={feedUrl}
        error={error}
        onChangeText={setFeedUrl}
      />
      <Button
        label="Change feed URL"
        isLoading={isSaving}
        disabled={!isChanged}
        onPress={submit}
      />
    </View>
  );
}

function CredentialsForm({ podcast }) {
  const { feeds } = useServices();
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const { isSaving, error, submit } = useSave(
    () => feeds.setCredentials(podcast.id, { username, password }),
    'Password saved',
  );
  useDiscardConfirmation((username !== '' || password !== '') && !isSaving);
  return (
    <View style={styles.form}>
      <View>
        <Text role="heading" variant="section">
          Private feed
        </Text>
        <Text variant="caption" color="textSecondary">
          {podcast.credentialsKey !== null && 'Saved. '}
          The password stays on this device and goes only to this feed's host.
        </Text>
      </View>
      <TextField
        label="User name"
        autoComplete="username"
        value={username}
        onChangeText={setUsername}
      />
      <TextField
        label="Password"
        autoComplete="current-password"
        secureTextEntry
        value={password}
        error={error}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      <Button
        label="Save password"
        isLoading={isSaving}
        disabled={username === ''}
        onPress={submit}
      />
    </View>
  );
}

export function FeedAddressScreen({ route }) {
  const query = usePodcastQuery(route.params.podcastId);
  const podcast = query.currentData;
  if (!podcast) {
    return <PendingScreen query={query} missingTitle="This podcast is gone" />;
  }
  return (
    <DetailScreen title="Feed address">
      <ScrollContent overline={podcast.title} title="Feed address">
        <AddressForm podcast={podcast} />
        <CredentialsForm podcast={podcast} />
      </ScrollContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm, marginBottom: spacing.xxl },
});
