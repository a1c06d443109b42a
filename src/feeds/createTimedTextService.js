export function createTimedTextService() {
  return {
    getChapters: async () => [],
    getTranscript: async () => [],
    saveForOffline: async () => {},
    removeSaved: async () => {},
  };
}
