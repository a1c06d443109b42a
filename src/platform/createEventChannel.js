/** An event source for events that can precede the services' start-up. */
export function createEventChannel() {
  const listeners = new Set();
  const heldEvents = [];

  function emit(event) {
    [...listeners].forEach(listener => listener(event));
  }

  return {
    emit,

    /** Holds `event` for the next subscriber if there is none now. */
    emitOrHold(event) {
      if (listeners.size > 0) {
        emit(event);
      } else {
        heldEvents.push(event);
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      heldEvents.splice(0).forEach(emit);
      return () => listeners.delete(listener);
    },
  };
}
