import { createEmitter } from './createEmitter';

/** The player's events. Remote commands are held until the first subscriber. */
export function createPlayerEmitter() {
  const emitter = createEmitter();
  const heldEvents = [];
  let state = 'idle';

  return {
    emit: emitter.emit,
    clear: emitter.clear,
    getState: () => state,

    setState(nextState) {
      if (nextState !== state) {
        state = nextState;
        emitter.emit({ type: 'state', state });
      }
    },

    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      heldEvents.splice(0).forEach(emitter.emit);
      return unsubscribe;
    },

    sendRemote(command, details) {
      const event = { type: 'remote', command, ...details };
      if (emitter.hasListeners()) {
        emitter.emit(event);
      } else {
        heldEvents.push(event);
      }
    },
  };
}
