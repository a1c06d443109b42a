const { existsSync } = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../package.json');
const {
  listFiles,
  readText,
  runCommand,
  runReactNative,
} = require('./projectFiles');

const IOS_ONLY_LIBRARIES = ['react-native-carplay'];

/** A patch that can be reversed cleanly is one that the installation applied in full. */
function checkPatches() {
  for (const patchPath of listFiles('patches', /\.patch$/)) {
    runCommand('git', ['apply', '--reverse', '--check', patchPath]);
  }
  return [];
}

const hasNativeCode = name =>
  ['android/build.gradle', 'android/build.gradle.kts', `${name}.podspec`].some(
    file => existsSync(path.join('node_modules', name, file)),
  );

function checkAutolinking() {
  const config = JSON.parse(runReactNative(['config']));
  return Object.keys(dependencies)
    .filter(hasNativeCode)
    .flatMap(name =>
      (IOS_ONLY_LIBRARIES.includes(name) ? ['ios'] : ['android', 'ios'])
        .filter(platform => !config.dependencies[name]?.platforms[platform])
        .map(platform => `${name} is not linked on ${platform}`),
    );
}

function getCodegenName(name) {
  const manifestPath = path.join('node_modules', name, 'package.json');
  const { codegenConfig } = JSON.parse(readText(manifestPath));
  return codegenConfig?.includesGeneratedCode ? null : codegenConfig?.name;
}

function checkCodegen(directory) {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${directory}`,
  ]);
  const headerPaths = listFiles(directory, /\.h$/);
  return Object.keys(dependencies)
    .filter(hasNativeCode)
    .map(getCodegenName)
    .filter(name => name && !headerPaths.some(file => file.includes(name)))
    .map(name => `Codegen produced no header for ${name}`);
}

module.exports = { checkAutolinking, checkCodegen, checkPatches };
