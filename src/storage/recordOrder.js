// The server applies the same orderings. The greater record wins.

export function comparePositions(left, right) {
  return (
    left.updatedAt - right.updatedAt ||
    left.played - right.played ||
    left.positionSec - right.positionSec
  );
}

export function compareSubscriptions(left, right) {
  return left.updatedAt - right.updatedAt || left.subscribed - right.subscribed;
}

/** A change must exceed the record that it replaces, even if the clock is behind. */
export function getNextTimestamp(previousRecord, syncTime) {
  return Math.max(syncTime, (previousRecord?.updatedAt ?? 0) + 1);
}
