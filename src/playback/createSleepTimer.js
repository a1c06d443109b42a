const FADE_OUT_SEC = 10;
const MIN_FADE_VOLUME = 0.05;

/**
 * Counts listening time. Progress events drive it, because they keep arriving
 * with the screen off, and stop while playback is paused.
 */
export function createSleepTimer({ platform, state }) {
  let volume = 1;

  async function setVolume(newVolume) {
    if (newVolume !== volume) {
      volume = newVolume;
      await platform.player.setVolume(volume);
    }
  }

  const fadeOut = remainingSec =>
    setVolume(
      Math.max(MIN_FADE_VOLUME, Math.min(1, remainingSec / FADE_OUT_SEC)),
    );

  async function set(sleepTimer) {
    state.update({ sleepTimer });
    await setVolume(1);
  }

  const getMode = () => state.get().sleepTimer?.mode;

  return {
    startMinutes: minutes =>
      set({ mode: 'minutes', remainingSec: minutes * 60 }),
    startEndOfEpisode: () => set({ mode: 'endOfEpisode' }),
    cancel: () => set(null),
    stopsAtEndOfEpisode: () => getMode() === 'endOfEpisode',
    isExpired: () => state.get().sleepTimer?.remainingSec <= 0,

    /** Counts one second of listening, `episodeRemainingSec` before the episode ends. */
    async countSecond(episodeRemainingSec) {
      if (getMode() === 'minutes') {
        const remainingSec = state.get().sleepTimer.remainingSec - 1;
        state.update({ sleepTimer: { mode: 'minutes', remainingSec } });
        await fadeOut(remainingSec);
      } else if (getMode() === 'endOfEpisode') {
        await fadeOut(episodeRemainingSec);
      }
    },
  };
}
