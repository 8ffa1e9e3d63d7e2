import {unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {pdf} from './pdf';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  unlink: jest.fn(async () => {}),
  writeFile: jest.fn(async () => {}),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const INVOICE = {html: '<p>Invoice</p>', fileName: 'INV-1'};

beforeEach(() => {
  jest.clearAllMocks();
  let isConverting = false;
  generatePDF.mockImplementation(async () => {
    if (isConverting) {
      throw new Error('Another PDF conversion is currently in progress');
    }
    isConverting = true;
    await new Promise(setImmediate);
    isConverting = false;
    return {filePath: '/cache/PDF_123.pdf', base64: 'JVBERg=='};
  });
});

async function getConversionOptions(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  await pdf.createFile(INVOICE);
  return generatePDF.mock.calls[0][0];
}

test('requests white A4 pages', async () => {
  expect(await getConversionOptions('ios')).toMatchObject({
    width: 595,
    height: 842,
    bgColor: '#FFFFFF',
  });
});

test('sets the margins in CSS on Android', async () => {
  const {html} = await getConversionOptions('android');
  expect(html).toContain('@page { margin: 40pt }');
});

test('sets the margins only as padding on iOS', async () => {
  const {html, padding} = await getConversionOptions('ios');
  expect(padding).toBe(40);
  expect(html).toContain('@page { margin: 0pt }');
});

test.each(['INV-1', 'INV-1.pdf'])(
  'saves %s as INV-1.pdf in the cache directory',
  async fileName => {
    const path = await pdf.createFile({...INVOICE, fileName});
    expect(path).toBe('/cache/INV-1.pdf');
    expect(writeFile).toHaveBeenCalledWith(path, 'JVBERg==', 'base64');
  },
);

test("deletes the library's temporary file", async () => {
  await pdf.createFile(INVOICE);
  expect(unlink).toHaveBeenCalledWith('/cache/PDF_123.pdf');
});

test('runs concurrent conversions one at a time', async () => {
  const paths = await Promise.all([
    pdf.createFile(INVOICE),
    pdf.createFile({...INVOICE, fileName: 'INV-2'}),
  ]);
  expect(paths).toEqual(['/cache/INV-1.pdf', '/cache/INV-2.pdf']);
});
