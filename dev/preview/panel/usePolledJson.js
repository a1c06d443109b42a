import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2000;

/** Returns the latest response from `url`, or null while it is unreachable. */
export function usePolledJson(url) {
  const [value, setValue] = useState(null);

  useEffect(() => {
    const fetchValue = () =>
      fetch(url)
        .then(response => (response.ok ? response.json() : null))
        .then(setValue, () => setValue(null));
    fetchValue();
    const timer = setInterval(fetchValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [url]);

  return value;
}
