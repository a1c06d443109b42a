// Collects drizzle-kit's SQL files into one JSON file, because the phone app
// cannot read them from the file system. `--check` fails when it is stale.
const fs = require('node:fs');
const path = require('node:path');

const directory = path.join(__dirname, '../src/storage/migrations');
const bundlePath = path.join(directory, 'bundle.json');

function readStatements(fileName) {
  return fs
    .readFileSync(path.join(directory, fileName), 'utf8')
    .split('--> statement-breakpoint')
    .map(statement => statement.replace(/^--.*$/gm, '').trim());
}

const migrations = fs
  .readdirSync(directory)
  .filter(fileName => fileName.endsWith('.sql'))
  .sort()
  .map(readStatements);
const bundle = `${JSON.stringify(migrations, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  fs.writeFileSync(bundlePath, bundle);
} else if (fs.readFileSync(bundlePath, 'utf8') !== bundle) {
  console.error(`${bundlePath} is stale; run "npm run db:generate".`);
  process.exit(1);
}
