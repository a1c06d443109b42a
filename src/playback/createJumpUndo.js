import { isUndoableJump } from './playbackRules';

const OFFER_LISTENING_SEC = 60;

/** Offers the position from before a long jump, until a minute has been listened to. */
export function createJumpUndo({ state }) {
  let remainingSec = 0;

  const clear = () => state.update({ undoPositionSec: null });

  return {
    clear,

    /** Of several jumps in a row, the first one's origin is where the listener was. */
    recordJump(fromSec, toSec) {
      if (isUndoableJump(fromSec, toSec)) {
        remainingSec = OFFER_LISTENING_SEC;
        state.update({
          undoPositionSec: state.get().undoPositionSec ?? fromSec,
        });
      }
    },

    countSecond() {
      remainingSec -= 1;
      if (remainingSec === 0) {
        clear();
      }
    },
  };
}
