import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

/** Prints `inspect(bytes)` of the file argument as JSON, or exits 1 with the cause. */
export async function inspectFile(scriptName, inspect) {
  const [path] = process.argv.slice(2);
  try {
    if (!path) {
      throw new Error(`Usage: npm run -s ${scriptName} -- FILE`);
    }
    // npm runs scripts in the project root; INIT_CWD is where it was called.
    const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', path));
    console.log(JSON.stringify(await inspect(bytes), null, 2));
  } catch (error) {
    console.error(error.userMessage ?? error.message);
    process.exitCode = 1;
  }
}
