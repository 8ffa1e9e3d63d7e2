import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {findMissingCodegen, findUnlinkedPackages} from './linkingChecks.js';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'routebook-linking-'));
});

afterEach(() => rmSync(directory, {recursive: true}));

function createFile(relativePath, content = '') {
  const file = path.join(directory, relativePath);
  mkdirSync(path.dirname(file), {recursive: true});
  writeFileSync(file, content);
  return file;
}

function createNativePackage() {
  createFile('node_modules/camera/Camera.podspec');
  const manifestFile = createFile(
    'node_modules/camera/package.json',
    JSON.stringify({name: 'camera', codegenConfig: {name: 'CameraSpec'}}),
  );
  return {
    root: path.dirname(manifestFile),
    source: createFile('node_modules/camera/index.js'),
  };
}

test('reports a bundled native package that is not linked', () => {
  const {source} = createNativePackage();
  expect(findUnlinkedPackages([source], [])).toEqual([
    expect.stringContaining('camera'),
  ]);
});

test('accepts a linked native package', () => {
  const {root, source} = createNativePackage();
  expect(findUnlinkedPackages([source], [{root}])).toEqual([]);
});

test('accepts an unlinked JavaScript package', () => {
  expect(
    findUnlinkedPackages([createFile('node_modules/uuid/index.js')], []),
  ).toEqual([]);
});

test('reports a linked package without codegen output', () => {
  const {root} = createNativePackage();
  createFile('codegen/jni/OtherSpec.h');
  expect(findMissingCodegen([{root}], path.join(directory, 'codegen'))).toEqual(
    [expect.stringContaining('camera')],
  );
});

test('accepts a linked package with codegen output', () => {
  const {root} = createNativePackage();
  createFile('codegen/jni/CameraSpec.h');
  expect(findMissingCodegen([{root}], path.join(directory, 'codegen'))).toEqual(
    [],
  );
});
