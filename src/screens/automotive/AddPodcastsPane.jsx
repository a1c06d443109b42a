import { useState } from 'react';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/SearchField';
import { createFeedError } from '../../feeds/feedErrors';
import { useLayout } from '../../hooks/useLayout';
import { useOverlays } from '../../hooks/useOverlays';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useServices } from '../../hooks/useServices';
import { SheetTitle } from '../../overlays/sheets/SheetParts';
import { spacing } from '../../theme/tokens';
import { SearchResults } from '../search/SearchResults';

/** Subscribes only to a feed that loads, since the car shows no preview of it. */
function SubscribeSheet({ result: { feedUrl, ...knownDetails } }) {
  const { feeds, library } = useServices();
  const { closeSheet, showToast } = useOverlays();
  const [isPending, subscribe] = usePendingAction(async () => {
    const podcastId = await feeds.addFeed(feedUrl, knownDetails);
    const { errorCode } = await feeds.refreshPodcast(podcastId);
    if (errorCode) {
      throw createFeedError(errorCode);
    }
    await library.subscribe(podcastId);
    closeSheet();
    showToast({ message: 'Subscribed' });
  });
  return (
    <>
      <SheetTitle
        title={knownDetails.title ?? 'Add this feed'}
        description={knownDetails.author || feedUrl}
      />
      <Button label="Subscribe" isLoading={isPending} onPress={subscribe} />
    </>
  );
}

export function AddPodcastsPane() {
  const { gutter } = useLayout();
  const { openSheet } = useOverlays();
  const [text, setText] = useState('');
  return (
    <>
      <SearchField
        label="Podcast name or feed URL"
        value={text}
        onChangeText={setText}
        style={{ marginTop: spacing.md, marginHorizontal: gutter }}
      />
      <SearchResults
        searchText={text.trim()}
        onOpenFeed={result => openSheet(<SubscribeSheet result={result} />)}
      />
    </>
  );
}
