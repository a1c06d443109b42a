const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const readText = filePath => readFileSync(filePath, 'utf8');

const listFiles = (directory, pattern) =>
  readdirSync(directory, { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => path.join(directory, name));

/** Returns the first capture group of each match. */
const findCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** Returns the command's output. On failure, the error's message includes stderr. */
const runCommand = (command, args, env) =>
  execFileSync(command, args, {
    encoding: 'utf8',
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
    stdio: 'pipe',
  });

const runReactNative = (args, env) =>
  runCommand(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    env,
  );

module.exports = {
  findCaptures,
  listFiles,
  readText,
  runCommand,
  runReactNative,
};
