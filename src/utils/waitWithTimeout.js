/** Settles with `promise`, or resolves after `timeoutMs` while it continues. */
export async function waitWithTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise(resolve => {
    if (timeoutMs !== Infinity) {
      timer = setTimeout(resolve, timeoutMs);
    }
  });
  await Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
