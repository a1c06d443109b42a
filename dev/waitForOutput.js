import { createInterface } from 'node:readline';

/**
 * Resolves to the first line of `child`'s output that matches `pattern`. If the
 * child exits first, it shows the output so far and rejects.
 */
export function waitForOutput(child, pattern) {
  return new Promise((resolve, reject) => {
    const earlierLines = [];
    function handleExit(exitCode) {
      earlierLines.forEach(line => console.error(line));
      reject(new Error(`${child.spawnfile} exited with code ${exitCode}`));
    }
    function handleLine(line) {
      earlierLines.push(line);
      if (pattern.test(line)) {
        child.off('exit', handleExit);
        reader.off('line', handleLine);
        resolve(line);
      }
    }
    const reader = createInterface(child.stdout).on('line', handleLine);
    child.on('error', reject).prependListener('exit', handleExit);
  });
}
