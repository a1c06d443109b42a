import { CarPlay, ListTemplate } from 'react-native-carplay';
import { files } from '../files/files';

const TAB_SYMBOLS = {
  subscriptions: 'square.grid.2x2',
  queue: 'list.bullet',
  downloads: 'arrow.down.circle',
};

/** A list has no file until the car service first writes it. */
export async function readList(listId) {
  const path = `car/${listId}.json`;
  return (await files.exists(path))
    ? JSON.parse(await files.readText(path))
    : { items: [] };
}

/** The library exposes no progress bar or accessory, so the text carries the state. */
const getDetailText = ({ subtitle, isDownloaded }) =>
  [isDownloaded && '↓', subtitle].filter(Boolean).join(' ');

const toListItem = item => ({
  text: item.title,
  detailText: getDetailText(item),
  ...(item.artworkPath && { image: { uri: files.getUri(item.artworkPath) } }),
  // The native side treats any value as true.
  ...(item.kind === 'list' && { showsDisclosureIndicator: true }),
});

/** Returns a list template, and `reload`, which fills it from the list's file. */
export function createCarPlayList({ id, title }, onSelect) {
  // A selection carries only an index, which refers to the displayed items.
  let displayedItems = [];

  const template = new ListTemplate({
    id,
    title,
    sections: [],
    tabTitle: title,
    tabSystemImageName: TAB_SYMBOLS[id],
    // Hides the library's own button, which leaves the system's.
    backButtonHidden: true,
    async onItemSelect({ index }) {
      if (index < displayedItems.length) {
        await onSelect(displayedItems[index]);
      }
    },
  });

  async function reload() {
    const { items, emptyMessage = '' } = await readList(id);
    displayedItems = items.slice(0, await template.getMaximumListItemCount());
    CarPlay.bridge.updateListTemplate(id, {
      emptyViewTitleVariants: [emptyMessage],
    });
    template.updateSections(
      items.length > 0 ? [{ items: displayedItems.map(toListItem) }] : [],
    );
  }

  return { template, reload };
}
