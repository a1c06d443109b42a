import { useSelector } from 'react-redux';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDirectorySearchQuery } from '../../store/networkApi';
import { looksLikeUrl } from '../../utils/urls';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 100;
const DEBOUNCE_MS = 400;

// A feed URL can be private, so even a partly typed one stays on the device.
const SCHEME_PATTERN = /^(https?|feed|itpc|pcast):|:\/\//i;

const isFeedUrl = text => looksLikeUrl(text) || SCHEME_PATTERN.test(text);
const isQuery = text => text.length >= MIN_QUERY_LENGTH && !isFeedUrl(text);

/** `status` is 'blank', 'feedUrl', 'offline', 'loading', 'error' or 'done'. */
export function useDirectorySearch(searchText) {
  const isConnected = useSelector(state => state.network.isConnected);
  const queryText = useDebouncedValue(searchText, DEBOUNCE_MS);
  const { data, currentData, isError, refetch } = useDirectorySearchQuery(
    queryText.slice(0, MAX_QUERY_LENGTH),
    { skip: !isConnected || !isQuery(queryText) },
  );

  if (isFeedUrl(searchText)) {
    return { status: 'feedUrl', results: [] };
  }
  if (!isConnected) {
    return { status: 'offline', results: [] };
  }
  if (!isQuery(searchText)) {
    return { status: 'blank', results: [] };
  }
  const isCurrent = queryText === searchText;
  if (isError) {
    const status = isCurrent ? 'error' : 'loading';
    return { status, results: [], retry: refetch };
  }
  // The previous results stay while the next ones load.
  const isDone = isCurrent && currentData !== undefined;
  return { status: isDone ? 'done' : 'loading', results: data ?? [] };
}
