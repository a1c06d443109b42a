import { useNavigation } from '@react-navigation/native';
import { useRunAction } from './useRunAction';
import { useServices } from './useServices';

/** Returns a function that opens the podcast at `feedUrl` without subscribing to it. */
export function useOpenFeed() {
  const { feeds } = useServices();
  const navigation = useNavigation();
  const runAction = useRunAction();
  return ({ feedUrl, ...knownDetails }) =>
    runAction(async () => {
      const podcastId = await feeds.addFeed(feedUrl, knownDetails);
      navigation.navigate('Podcast', { podcastId });
    });
}
