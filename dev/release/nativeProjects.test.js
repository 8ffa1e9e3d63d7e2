import {existsSync, readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const XCODE_PROJECT = 'client/ios/Routebook.xcodeproj/project.pbxproj';
const INFO_PLIST = 'client/ios/Routebook/Info.plist';

const resolvePath = relativePath => path.join(ROOT_DIRECTORY, relativePath);
const readText = relativePath =>
  readFileSync(resolvePath(relativePath), 'utf8');

function findMatches(relativePath, pattern) {
  return [...readText(relativePath).matchAll(pattern)].map(match => match[1]);
}

const FONT_FILES = readdirSync(resolvePath('client/src/assets/fonts')).filter(
  name => name.endsWith('.ttf'),
);

test('every package path in the Gradle files exists', () => {
  const packagePaths = [
    'settings.gradle',
    'build.gradle',
    'app/build.gradle',
  ].flatMap(file =>
    findMatches(
      `client/android/${file}`,
      /(?:\.\.\/\.\.\/node_modules|\$nodeModules)\/([^"'%]+)/g,
    ),
  );
  expect(packagePaths).not.toHaveLength(0);
  expect(
    packagePaths.filter(
      packagePath => !existsSync(resolvePath(`node_modules/${packagePath}`)),
    ),
  ).toEqual([]);
});

test.each(FONT_FILES)('iOS copies and registers %s', fontFile => {
  expect(readText(XCODE_PROJECT)).toContain(`${fontFile} in Resources`);
  expect(readText(INFO_PLIST)).toContain(`<string>${fontFile}</string>`);
});

test('the iOS version equals the package version', () => {
  const {version} = JSON.parse(readText('client/package.json'));
  expect(findMatches(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});

test.each(['en', 'ru'])(
  'every iOS permission has an explanation in %s',
  language => {
    const translatedKeys = findMatches(
      `client/ios/Routebook/${language}.lproj/InfoPlist.strings`,
      /^"(\w+)" = ".+";$/gm,
    );
    expect(translatedKeys).toEqual(
      findMatches(INFO_PLIST, /<key>(\w+UsageDescription)</g),
    );
  },
);

test('an iOS release has no exception to App Transport Security', () => {
  expect(
    findMatches(INFO_PLIST, /<key>NSAllows\w+<\/key>\s*<(\w+)\/>/g),
  ).toEqual(['false', 'false']);
});

test("Android requests no permission beyond the app's own, libraries included", () => {
  const appManifest = 'client/android/app/src/main/AndroidManifest.xml';
  const libraryManifests = Object.keys(
    JSON.parse(readText('client/package.json')).dependencies,
  )
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifest => existsSync(resolvePath(manifest)));
  const declaredPermissions = [appManifest, ...libraryManifests].flatMap(
    manifest =>
      findMatches(
        manifest,
        /<uses-permission\s+android:name="android\.permission\.(\w+)"/g,
      ),
  );
  const removedPermissions = findMatches(
    appManifest,
    /permission\.(\w+)" tools:node="remove"/g,
  );

  expect(
    new Set(
      declaredPermissions.filter(name => !removedPermissions.includes(name)),
    ),
  ).toEqual(
    new Set([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
    ]),
  );
});
