/** Resolves once the app is killed, just before its nth next storage operation. */
export function killAtOperation(app, operationNumber) {
  let count = 0;
  return new Promise(resolve => {
    app.platform.interceptStorage(() => {
      count += 1;
      if (count === operationNumber) {
        app.kill();
        resolve(app);
      }
    });
  });
}
