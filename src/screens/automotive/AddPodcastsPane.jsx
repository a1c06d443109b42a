import { useState } from 'react';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/SearchField';
import { useLayout } from '../../hooks/useLayout';
import { useOverlays } from '../../hooks/useOverlays';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useSubscribeToFeed } from '../../hooks/useSubscribeToFeed';
import { SheetTitle } from '../../overlays/sheets/SheetParts';
import { spacing } from '../../theme/tokens';
import { SearchResults } from '../search/SearchResults';

/** Subscribes only to a feed that loads, since the car shows no preview of it. */
function SubscribeSheet({ result }) {
  const subscribeToFeed = useSubscribeToFeed();
  const { closeSheet, showToast } = useOverlays();
  const [isPending, subscribe] = usePendingAction(async () => {
    await subscribeToFeed(result);
    closeSheet();
    showToast({ message: 'Subscribed' });
  });
  return (
    <>
      <SheetTitle
        title={result.title ?? 'Add this feed'}
        description={result.author || result.feedUrl}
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
