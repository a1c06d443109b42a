const { spawnSync } = require('node:child_process');
const { resolve } = require('node:path');

const [outputDirectory, ...groupNames] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [GROUP...]');
  process.exit(2);
}

const { status } = spawnSync(
  'playwright',
  [
    'test',
    '--config=e2e/screenshots/playwright.config.js',
    ...groupNames.map(name => `${name}.capture.js`),
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_DIRECTORY: resolve(outputDirectory) },
  },
);
process.exit(status ?? 1);
