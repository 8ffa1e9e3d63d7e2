/**
 * Builds the release bundle of each platform into out/release/, compiles it
 * with Hermes, and checks what can be checked without the native SDKs.
 */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {TEST_LOGINS} from '../launcher/testLogins.js';
import {
  findDevelopmentSources,
  findDuplicateReact,
  findForbiddenStrings,
} from './bundleChecks.js';
import {findMissingCodegen, findUnlinkedPackages} from './linkingChecks.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const CLIENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'client');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'out/release');
const REACT_NATIVE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/react-native',
);

const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const FORBIDDEN_STRINGS = [
  ...new Set(TEST_LOGINS.flatMap(({email, password}) => [email, password])),
  'localhost:3000',
];

/** Returns the standard output. On failure, throws an error that holds the standard error. */
function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: CLIENT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runReactNativeScript(script, scriptArguments) {
  return runCommand(process.execPath, [
    path.join(REACT_NATIVE_DIRECTORY, script),
    ...scriptArguments,
  ]);
}

/** Uses the options of the Gradle and Xcode builds, which leave minification to Hermes. */
function buildBundle(platform, outputDirectory) {
  const bundleFile = path.join(outputDirectory, 'index.bundle');
  const sourceMapFile = `${bundleFile}.map`;
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${path.join(outputDirectory, 'assets')}`,
  ]);
  const {sources} = JSON.parse(readFileSync(sourceMapFile, 'utf8'));
  return {bundleFile, sources};
}

function compileBundle(bundleFile) {
  const bytecodeFile = `${bundleFile}.hbc`;
  const compiler = path.join(
    ROOT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    HERMES_COMPILERS[process.platform],
  );
  runCommand(compiler, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);
  return bytecodeFile;
}

function generateCodegen(platform, outputDirectory) {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${CLIENT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  return codegenDirectory;
}

function buildAndCheckPlatform(platform, dependencies) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  mkdirSync(outputDirectory, {recursive: true});

  const {bundleFile, sources} = buildBundle(platform, outputDirectory);
  const sizeMegabytes = statSync(compileBundle(bundleFile)).size / 1e6;
  const codegenDirectory = generateCodegen(platform, outputDirectory);
  const linkedPackages = dependencies.filter(
    ({platforms}) => platforms[platform],
  );
  console.log(
    `${platform}: ${sources.length} modules, ${sizeMegabytes.toFixed(1)} MB of bytecode, ${linkedPackages.length} native libraries`,
  );

  return [
    ...findDevelopmentSources(sources, ROOT_DIRECTORY),
    ...findDuplicateReact(sources),
    ...findForbiddenStrings(
      readFileSync(bundleFile, 'utf8'),
      FORBIDDEN_STRINGS,
    ),
    ...findUnlinkedPackages(sources, linkedPackages),
    ...findMissingCodegen(linkedPackages, codegenDirectory),
  ].map(problem => `${platform}: ${problem}`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
const {dependencies} = JSON.parse(runReactNativeScript('cli.js', ['config']));
const problems = ['android', 'ios'].flatMap(platform =>
  buildAndCheckPlatform(platform, Object.values(dependencies)),
);

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
