import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 200;
const ERROR_TIMEOUT_MS = 6000;

/** What the native player tells a car. Polling also sees seeks, which emit no event. */
export function usePlayerSnapshot(player) {
  const [snapshot, setSnapshot] = useState(player.getSnapshot);
  useEffect(() => {
    const timer = setInterval(
      () => setSnapshot(player.getSnapshot()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [player]);
  return snapshot;
}

export function useErrorMessage(car) {
  const [message, setMessage] = useState(null);
  useEffect(() => {
    let timer;
    const unsubscribe = car.subscribeToErrors(text => {
      setMessage(text);
      clearTimeout(timer);
      timer = setTimeout(() => setMessage(null), ERROR_TIMEOUT_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [car]);
  return message;
}
