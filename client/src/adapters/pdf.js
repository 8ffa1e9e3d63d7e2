import {unlink} from '@dr.pogodin/react-native-fs';
import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {files} from './files';

const A4_SIZE_POINTS = {width: 595, height: 842};
/** 14 mm. */
const MARGIN_POINTS = 40;

/** The native module holds one conversion: a second would fail (Android) or orphan the first (iOS). */
const conversionMutex = new Mutex();

/** Android takes its margins from CSS, and iOS from the `padding` option. */
function createPageStyle() {
  const margin = Platform.OS === 'android' ? MARGIN_POINTS : 0;
  return `<style>@page { margin: ${margin}pt } html { -webkit-print-color-adjust: exact }</style>`;
}

async function convertToBase64(html) {
  const {base64, filePath} = await generatePDF({
    ...A4_SIZE_POINTS,
    html: html + createPageStyle(),
    padding: MARGIN_POINTS,
    bgColor: '#FFFFFF',
    base64: true,
  });
  await unlink(filePath);
  return base64;
}

export const pdf = {
  /** Writes its own file, because on Android the library appends random digits to the name. */
  async createFile({html, fileName}) {
    return files.writeCacheFile({
      fileName: fileName.endsWith('.pdf') ? fileName : `${fileName}.pdf`,
      content: await conversionMutex.runExclusive(() => convertToBase64(html)),
      encoding: 'base64',
    });
  },
};
