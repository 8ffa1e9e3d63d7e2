import {readFile, writeFile} from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';
import {files} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readFile: jest.fn(async () => 'AP8Q'),
  writeFile: jest.fn(async () => {}),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  pick: jest.fn(),
}));

const ANDROID_FILE = {
  uri: 'content://documents/primary%3Agoods.csv',
  name: 'goods.csv',
  size: 3,
};

beforeEach(() => jest.clearAllMocks());

test('writes a file to the cache directory', async () => {
  const path = await files.writeCacheFile({
    fileName: 'Товары 2027.csv',
    content: 'a;b',
    encoding: 'utf8',
  });
  expect(path).toBe('/cache/Товары 2027.csv');
  expect(writeFile).toHaveBeenCalledWith(path, 'a;b', 'utf8');
});

test('replaces path separators and URL delimiters in a file name', async () => {
  const path = await files.writeCacheFile({
    fileName: '../A/#1?.pdf',
    content: '',
    encoding: 'base64',
  });
  expect(path).toBe('/cache/.._A__1_.pdf');
});

test('reads the bytes of a picked file', async () => {
  pick.mockResolvedValue([ANDROID_FILE]);
  const file = await files.pickFile();
  expect([...(await file.readBytes())]).toEqual([0, 255, 16]);
});

test('reports the size without reading the file', async () => {
  pick.mockResolvedValue([ANDROID_FILE]);
  expect(await files.pickFile()).toMatchObject({name: 'goods.csv', size: 3});
  expect(readFile).not.toHaveBeenCalled();
});

test('measures a file whose provider reports no size', async () => {
  pick.mockResolvedValue([{...ANDROID_FILE, size: null}]);
  expect((await files.pickFile()).size).toBe(3);
});

test.each([
  [ANDROID_FILE.uri, ANDROID_FILE.uri],
  ['file:///tmp/price%20list.csv', 'file:///tmp/price list.csv'],
])('reads %s as %s', async (uri, expectedPath) => {
  pick.mockResolvedValue([{...ANDROID_FILE, uri}]);
  await (await files.pickFile()).readBytes();
  expect(readFile).toHaveBeenCalledWith(expectedPath, 'base64');
});

test('resolves to null when the picker is cancelled', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await files.pickFile()).toBeNull();
});

test('rejects on any other picker failure', async () => {
  pick.mockRejectedValue(new Error('No presenter'));
  await expect(files.pickFile()).rejects.toThrow('No presenter');
});
