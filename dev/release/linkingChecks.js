/**
 * Each check returns one message per problem. `linkedPackages` are the
 * `dependencies` of `react-native config` that are linked on the platform.
 */
import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {listPackageDirectories} from './bundleChecks.js';

/** React Native itself is linked by the Gradle plugin and the Podfile. */
const REACT_NATIVE_SUFFIX = path.join('node_modules', 'react-native');

function hasNativeCode(packageDirectory) {
  return readdirSync(packageDirectory).some(name => name.endsWith('.podspec'));
}

/** Autolinking covers direct dependencies only, and skips a package with an invalid configuration. */
export function findUnlinkedPackages(sources, linkedPackages) {
  const linkedDirectories = linkedPackages.map(({root}) => root);
  return listPackageDirectories(sources)
    .filter(directory => !directory.endsWith(REACT_NATIVE_SUFFIX))
    .filter(
      directory =>
        hasNativeCode(directory) && !linkedDirectories.includes(directory),
    )
    .map(directory => `${directory} has native code but is not autolinked`);
}

export function findMissingCodegen(linkedPackages, codegenDirectory) {
  const generatedNames = readdirSync(codegenDirectory, {recursive: true}).map(
    file => path.parse(file).name,
  );
  return linkedPackages
    .map(({root}) =>
      JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8')),
    )
    .filter(
      ({codegenConfig}) =>
        codegenConfig && !generatedNames.includes(codegenConfig.name),
    )
    .map(({name}) => `codegen produced nothing for ${name}`);
}
