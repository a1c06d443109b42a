const { existsSync } = require('node:fs');
const path = require('node:path');
const { parse: parseXcodeProject } = require('@bacons/xcode/json');
const { default: plist } = require('@expo/plist');
const { findCaptures, listFiles, readText } = require('./projectFiles');

const APP_DIRECTORY = 'ios/Milepost';
const ASSET_CATALOG = `${APP_DIRECTORY}/Images.xcassets`;
const FILE_SETTINGS = [
  'CODE_SIGN_ENTITLEMENTS',
  'INFOPLIST_FILE',
  'SWIFT_OBJC_BRIDGING_HEADER',
];
const BRIDGED_HEADER_DIRECTORIES = [
  'node_modules/react-native-carplay/ios',
  'node_modules/@dr.pogodin/react-native-fs/ios',
];
const POD_INSTALL_OUTPUT = 'Target Support Files/';

const readPlist = name => plist.parse(readText(`${APP_DIRECTORY}/${name}`));

const findMissing = (names, isPresent, problem) =>
  names.filter(name => !isPresent(name)).map(name => `${name} ${problem}`);

function readProject() {
  const { objects } = parseXcodeProject(
    readText('ios/Milepost.xcodeproj/project.pbxproj'),
  );
  const findObjects = isa => Object.values(objects).filter(o => o.isa === isa);
  const getPhasePaths = isa =>
    findObjects(isa)
      .flatMap(phase => phase.files)
      .map(id => path.join('ios', objects[objects[id].fileRef].path));
  const referencedPaths = [
    ...findObjects('PBXFileReference')
      .filter(file => file.sourceTree === '<group>')
      .map(file => file.path),
    ...findObjects('XCBuildConfiguration').flatMap(({ buildSettings }) =>
      FILE_SETTINGS.flatMap(name => buildSettings[name] ?? []),
    ),
  ];
  return {
    sourcePaths: getPhasePaths('PBXSourcesBuildPhase'),
    resourcePaths: getPhasePaths('PBXResourcesBuildPhase'),
    referencedPaths: referencedPaths
      .filter(filePath => !filePath.startsWith(POD_INSTALL_OUTPUT))
      .map(filePath => path.join('ios', filePath)),
  };
}

function checkProjectFiles({ sourcePaths, resourcePaths, referencedPaths }) {
  const targetPaths = [...sourcePaths, ...resourcePaths];
  return [
    ...findMissing(referencedPaths, existsSync, 'does not exist'),
    ...findMissing(
      listFiles(APP_DIRECTORY, /\.(swift|xcprivacy|xcassets)$/),
      filePath => targetPaths.includes(filePath),
      'is not in the Xcode target',
    ),
  ];
}

function checkInfoPlist({ sourcePaths, resourcePaths }) {
  const info = readPlist('Info.plist');
  const swiftCode = sourcePaths.filter(existsSync).map(readText).join('\n');
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  return [
    ...findMissing(
      findCaptures(JSON.stringify(info), /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g),
      className => swiftCode.includes(`class ${className}:`),
      'is not a class of the Xcode target',
    ),
    ...findMissing(
      info.UIAppFonts,
      name => resourcePaths.some(file => path.basename(file) === name),
      'is not a resource of the Xcode target',
    ),
    ...findMissing(
      [`${UIColorName}.colorset`, `${UIImageName}.imageset`],
      name => existsSync(`${ASSET_CATALOG}/${name}`),
      'is not in the asset catalog',
    ),
  ];
}

function checkAssetCatalog() {
  const imagePaths = listFiles(ASSET_CATALOG, /Contents\.json$/).flatMap(file =>
    (JSON.parse(readText(file)).images ?? []).map(({ filename }) =>
      path.join(path.dirname(file), filename),
    ),
  );
  return findMissing(imagePaths, existsSync, 'does not exist');
}

function checkBridgingHeader() {
  const header = readText(`${APP_DIRECTORY}/Milepost-Bridging-Header.h`);
  return findMissing(
    findCaptures(header, /#import "(.+)"/g),
    name =>
      BRIDGED_HEADER_DIRECTORIES.some(directory =>
        existsSync(`${directory}/${name}`),
      ),
    'is not a header of a library',
  );
}

function checkEntitlements() {
  const entitlements = readPlist('Milepost.entitlements');
  return findMissing(
    ['com.apple.developer.carplay-audio'],
    name => entitlements[name] === true,
    'is not an entitlement',
  );
}

function checkIosProject() {
  const project = readProject();
  return [
    ...checkProjectFiles(project),
    ...checkInfoPlist(project),
    ...checkAssetCatalog(),
    ...checkBridgingHeader(),
    ...checkEntitlements(),
  ];
}

module.exports = { checkIosProject };
