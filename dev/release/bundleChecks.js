/** Each check returns one message per problem. `sources` are the absolute paths of a bundle's modules. */
import path from 'node:path';

const PRODUCTION_DIRECTORIES = ['client', 'domain', 'node_modules'];

/** Returns the root directory of every npm package that has a module in `sources`. */
export function listPackageDirectories(sources) {
  const directories = sources.flatMap(
    source =>
      source.match(/^.*[\\/]node_modules[\\/](?:@[^\\/]+[\\/])?[^\\/]+/) ?? [],
  );
  return [...new Set(directories)];
}

export function findDevelopmentSources(sources, rootDirectory) {
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(rootDirectory, source))
    .filter(
      source => !PRODUCTION_DIRECTORIES.includes(source.split(path.sep)[0]),
    )
    .map(
      source => `the bundle includes ${source}, which is not production code`,
    );
}

/** npm installs a second React without a warning, and hooks then fail at launch. */
export function findDuplicateReact(sources) {
  const directories = listPackageDirectories(sources).filter(directory =>
    directory.endsWith(path.join('node_modules', 'react')),
  );
  return directories.length > 1
    ? [`the bundle includes several copies of React: ${directories.join(', ')}`]
    : [];
}

export function findForbiddenStrings(code, forbiddenStrings) {
  return forbiddenStrings
    .filter(text => code.includes(text))
    .map(text => `the bundle contains the development value "${text}"`);
}
