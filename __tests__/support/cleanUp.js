const callbacks = [];

/** Runs `callback` after the current test, in reverse order of registration. */
export function addCleanUp(callback) {
  callbacks.push(callback);
}

afterEach(async () => {
  const errors = [];
  for (const callback of callbacks.splice(0).reverse()) {
    try {
      await callback();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
});
