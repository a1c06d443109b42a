import { useEffect, useState } from 'react';

const MISSING_LIST = { title: '', emptyMessage: '', items: [] };

/** Reads a list's file, and again only when the app announces it, as a car does. */
export function useCarList({ files, car }, listId) {
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    async function readList() {
      const path = `car/${listId}.json`;
      const list = (await files.exists(path))
        ? JSON.parse(await files.readText(path))
        : MISSING_LIST;
      if (isCurrent) {
        setLoaded({ listId, list });
      }
    }
    // A read fails when a write replaces the file, and that write is announced next.
    const reloadList = () => readList().catch(console.warn);
    reloadList();
    const unsubscribe = car.subscribeToListChanges(
      listIds => listIds.includes(listId) && reloadList(),
    );
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [files, car, listId]);

  return loaded?.listId === listId ? loaded.list : MISSING_LIST;
}
