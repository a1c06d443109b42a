const path = require('node:path');
const { readText, runCommand, runReactNative } = require('./projectFiles');

const SERVER_URL = 'https://server.example';
const DEVELOPMENT_DIRECTORY = /^(dev|__tests__|e2e|bench)\//;
/** The test login, and local addresses other than Metro's and React DevTools'. */
const DEVELOPMENT_TEXT =
  /listener@example\.com|\/\/(?:localhost|127\.0\.0\.1):(?!8081|8097)\d+/g;
const HERMESC_BY_OS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle({ platform, directory, serverUrl }) {
  const bundlePath = path.join(directory, `${platform}.bundle`);
  runReactNative(
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${directory}`,
    ],
    { MILEPOST_SERVER_URL: serverUrl },
  );
  return bundlePath;
}

function compileBytecode(bundlePath) {
  const compiler = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_OS[process.platform]}`;
  const outputPath = `${bundlePath}.hbc`;
  runCommand(compiler, ['-w', '-emit-binary', '-out', outputPath, bundlePath]);
}

function checkBundle(platform, directory) {
  const bundlePath = buildBundle({
    platform,
    directory,
    serverUrl: SERVER_URL,
  });
  compileBytecode(bundlePath);

  const code = readText(bundlePath);
  const { sources } = JSON.parse(readText(`${bundlePath}.map`));
  const developmentModules = sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => DEVELOPMENT_DIRECTORY.test(source));
  return [
    ...[...developmentModules, ...(code.match(DEVELOPMENT_TEXT) ?? [])].map(
      text => `The release bundle contains ${text}`,
    ),
    ...(code.includes(SERVER_URL)
      ? []
      : ['MILEPOST_SERVER_URL is not inlined']),
  ];
}

function checkServerUrlIsRequired(directory) {
  const serverUrl = 'http://server.example';
  try {
    buildBundle({ platform: 'android', directory, serverUrl });
    return [`A release bundle accepted ${serverUrl}`];
  } catch (error) {
    const output = `${error.stdout}${error.stderr}`;
    return output.includes('needs MILEPOST_SERVER_URL') ? [] : [error.message];
  }
}

module.exports = { checkBundle, checkServerUrlIsRequired };
