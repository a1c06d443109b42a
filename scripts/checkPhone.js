// Everything about the phone builds that can be verified without Xcode or the Android SDK.
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { checkAndroidProject } = require('./phoneChecks/checkAndroidProject');
const {
  checkBundle,
  checkServerUrlIsRequired,
} = require('./phoneChecks/checkBundle');
const { checkIosProject } = require('./phoneChecks/checkIosProject');
const {
  checkAutolinking,
  checkCodegen,
  checkPatches,
} = require('./phoneChecks/checkLibraries');
const { checkNativeSyntax } = require('./phoneChecks/checkNativeSyntax');

/** Each check receives a temporary directory, and returns a list of problems. */
const CHECKS = {
  patches: checkPatches,
  syntax: checkNativeSyntax,
  'android-project': checkAndroidProject,
  'ios-project': checkIosProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'server-url': checkServerUrlIsRequired,
  'android-bundle': directory => checkBundle('android', directory),
  'ios-bundle': directory => checkBundle('ios', directory),
};

async function runCheck(name) {
  if (!CHECKS[name]) {
    return [`Unknown check. Choose from ${Object.keys(CHECKS).join(', ')}.`];
  }
  const directory = mkdtempSync(path.join(tmpdir(), 'milepost-check-'));
  try {
    return await CHECKS[name](directory);
  } catch (error) {
    return [error.message];
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

async function main(names) {
  process.chdir(path.join(__dirname, '..'));
  for (const name of names.length > 0 ? names : Object.keys(CHECKS)) {
    const problems = await runCheck(name);
    console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${name}`);
    for (const problem of problems) {
      console.log(`     ${problem}`);
      process.exitCode = 1;
    }
  }
}

main(process.argv.slice(2));
