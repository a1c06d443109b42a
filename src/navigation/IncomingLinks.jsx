import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useLibraryFiles } from '../hooks/useLibraryFiles';
import { useOpenFeed } from '../hooks/useOpenFeed';
import { useOverlays } from '../hooks/useOverlays';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../hooks/useServices';
import { parseIncomingLink } from './parseIncomingLink';

/** Opens the feed links, OPML files and sign-in links that other apps send. */
export function IncomingLinks() {
  const { links, documents } = useServices().platform;
  const navigation = useNavigation();
  const { closePlayer, closeSheet } = useOverlays();
  const { importOpml } = useLibraryFiles();
  const openFeed = useOpenFeed();
  const runAction = useRunAction();

  const openers = {
    feed: ({ feedUrl }) => openFeed({ feedUrl }),
    file: async ({ uri }) => importOpml(await documents.openFile(uri)),
    signIn: ({ email, code }) =>
      navigation.navigate('Account', { email, code }),
  };

  const openLink = useEffectEvent(url => {
    const link = url && parseIncomingLink(url);
    if (link) {
      closeSheet();
      closePlayer();
      runAction(() => openers[link.type](link));
    }
  });

  useEffect(() => {
    links.getInitialUrl().then(url => openLink(url));
    return links.subscribe(url => openLink(url));
  }, [links]);

  return null;
}
