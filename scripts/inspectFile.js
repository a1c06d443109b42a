import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

/** Prints `inspect({bytes, url})` of the file argument as JSON, or exits 1 with the cause. */
export async function inspectFile(scriptName, inspect) {
  const [path] = process.argv.slice(2);
  try {
    if (!path) {
      throw new Error(`Usage: npm run -s ${scriptName} -- FILE`);
    }
    // npm runs scripts in the project root; INIT_CWD is where it was called.
    const url = pathToFileURL(resolve(process.env.INIT_CWD ?? '.', path));
    const file = { bytes: await readFile(url), url: url.href };
    console.log(JSON.stringify(await inspect(file), null, 2));
  } catch (error) {
    console.error(error.userMessage ?? error.message);
    process.exitCode = 1;
  }
}
