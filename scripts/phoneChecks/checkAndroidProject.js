const { existsSync } = require('node:fs');
const path = require('node:path');
const { XMLValidator } = require('fast-xml-parser');
const { findCaptures, listFiles, readText } = require('./projectFiles');

const SOURCE_DIRECTORY = 'android/app/src';
const CLASS_DIRECTORIES = [
  `${SOURCE_DIRECTORY}/main/java`,
  'node_modules/react-native-track-player/android/src/main/java',
];
/** These come from compiled libraries, which only Gradle downloads or unpacks. */
const BINARY_CLASSES = [
  'androidx.media3.session.MediaButtonReceiver',
  'app.notifee.core.ForegroundService',
];
const APPCOMPAT_RESOURCE = /^\w+\/abc_/;
const COMPONENT_NAME =
  /<(?:application|activity|service|receiver|provider)\s[^>]*?android:name="([^"]+)"/g;

function hasClass(name) {
  const className = name.startsWith('.') ? `app.milepost${name}` : name;
  const declaration = new RegExp(`class ${className.split('.').pop()}\\b`);
  return (
    BINARY_CLASSES.includes(className) ||
    CLASS_DIRECTORIES.map(
      directory => `${directory}/${className.replaceAll('.', '/')}.kt`,
    ).some(file => existsSync(file) && declaration.test(readText(file)))
  );
}

/** Returns the `type/name` of each resource that the file defines. */
function getResourceNames(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  return [...readText(filePath).matchAll(/<(\w+) name="([^"]+)"/g)].map(
    ([, valueType, name]) => `${valueType}/${name}`,
  );
}

function checkXmlFile(filePath, resourceNames) {
  const xml = readText(filePath);
  const syntaxError = XMLValidator.validate(xml).err;
  const missingResources = findCaptures(xml, /[">]@(\w+\/\w+)/g).filter(
    name => !resourceNames.includes(name) && !APPCOMPAT_RESOURCE.test(name),
  );
  const missingClasses = findCaptures(xml, COMPONENT_NAME).filter(
    name => !hasClass(name),
  );
  return [
    ...(syntaxError ? [syntaxError.msg] : []),
    ...[...missingResources, ...missingClasses].map(
      name => `${name} does not exist`,
    ),
  ].map(problem => `${filePath}: ${problem}`);
}

function checkAndroidProject() {
  const resourceNames = listFiles(
    `${SOURCE_DIRECTORY}/main/res`,
    /\.(xml|png)$/,
  ).flatMap(getResourceNames);
  return listFiles(SOURCE_DIRECTORY, /\.xml$/).flatMap(filePath =>
    checkXmlFile(filePath, resourceNames),
  );
}

module.exports = { checkAndroidProject };
