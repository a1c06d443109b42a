import { useEffect, useMemo, useState } from 'react';

/** Adapts the result of an infinite query of episodes to a list's props. */
export function useEpisodePages({
  data,
  hasNextPage,
  isFetching,
  fetchNextPage,
}) {
  const episodes = useMemo(() => data?.pages.flat() ?? [], [data]);

  // The list reports its end once. That may happen during a refetch, or before
  // a refresh has stored the next page, so the request is kept until it is met.
  const [exhaustedCount, setExhaustedCount] = useState(null);
  const needsNextPage =
    exhaustedCount === episodes.length && hasNextPage && !isFetching;
  useEffect(() => {
    if (needsNextPage) {
      setExhaustedCount(null);
      fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage]);

  return {
    data: episodes,
    onEndReached: () => setExhaustedCount(episodes.length),
  };
}
