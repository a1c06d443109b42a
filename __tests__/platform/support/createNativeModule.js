/** Adds the listener methods that NativeEventEmitter requires of a module. */
export const createNativeModule = methods => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  ...methods,
});
