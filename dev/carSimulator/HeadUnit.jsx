import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useState } from 'react';
import { BrowseList } from './BrowseList';
import { CarButton } from './CarParts';
import { NowPlaying, NowPlayingBar } from './NowPlaying';
import { useCarList } from './useCarList';
import { useErrorMessage, usePlayerSnapshot } from './useMediaSession';

const TAB_ICONS = {
  subscriptions: LayoutGrid,
  queue: ListMusic,
  downloads: CircleArrowDown,
};
const NOW_PLAYING = { id: 'now-playing', title: 'Now playing' };

function Tabs({ tabs, selectedId, onSelect }) {
  return (
    <div className="car-header" role="tablist">
      {tabs.map(({ id, title }) => (
        <CarButton
          key={id}
          role="tab"
          aria-selected={id === selectedId}
          icon={TAB_ICONS[id]}
          size={20}
          onClick={() => onSelect(id)}
        >
          {title}
        </CarButton>
      ))}
    </div>
  );
}

function BackHeader({ title, onBack }) {
  return (
    <div className="car-header">
      <CarButton
        className="car-round"
        icon={ChevronLeft}
        label="Back"
        onClick={onBack}
      />
      <h2>{title}</h2>
    </div>
  );
}

/** Knows only what a real car does: the list files and the player's media session. */
export function HeadUnit({ platform }) {
  const { sendRemote } = platform.player;
  const { items: tabs } = useCarList(platform, 'root');
  const snapshot = usePlayerSnapshot(platform.player);
  const errorMessage = useErrorMessage(platform.car);
  const [tabId, setTabId] = useState('subscriptions');
  const [stack, setStack] = useState([]);
  const page = stack.at(-1);
  const listId = page?.id ?? tabId;
  const pushPage = nextPage => setStack([...stack, nextPage]);

  function selectItem(item) {
    if (item.kind === 'episode') {
      sendRemote('playId', { mediaId: item.id });
    }
    pushPage(item.kind === 'list' ? item : NOW_PLAYING);
  }

  return (
    <>
      {page ? (
        <BackHeader
          title={page.title}
          onBack={() => setStack(stack.slice(0, -1))}
        />
      ) : (
        <Tabs tabs={tabs} selectedId={tabId} onSelect={setTabId} />
      )}
      {page === NOW_PLAYING ? (
        <NowPlaying snapshot={snapshot} sendRemote={sendRemote} />
      ) : (
        <BrowseList
          key={listId}
          platform={platform}
          listId={listId}
          onSelect={selectItem}
        />
      )}
      {page !== NOW_PLAYING && snapshot.track && (
        <NowPlayingBar
          snapshot={snapshot}
          sendRemote={sendRemote}
          onOpen={() => pushPage(NOW_PLAYING)}
        />
      )}
      {errorMessage && (
        <p className="car-error" role="alert">
          {errorMessage}
        </p>
      )}
    </>
  );
}
