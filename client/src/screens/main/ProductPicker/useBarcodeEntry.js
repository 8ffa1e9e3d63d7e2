import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components';
import {useStores} from '../../../hooks/useStores';
import {formatQuantity, getErrorText, getValidationText} from '../../../utils';

/** Submitted text of this form is a barcode, not the start of a name. */
const BARCODE_PATTERN = /^\d{8,}$/;

/** Adds products to `editor` by a code from the camera or the search field. */
export function useBarcodeEntry(editor) {
  const {t} = useTranslation();
  const {catalogStore} = useStores();
  const [isScannerVisible, setIsScannerVisible] = useState(false);
  const [feedback, setFeedback] = useState(null);

  /** Returns the outcome as `{tone, title, message}`. */
  async function addByBarcode(code) {
    const product = await catalogStore.findProductByBarcode(code);
    if (!product) {
      const message = t('scanner.unknownMessage', {code});
      return {tone: 'warning', title: t('scanner.unknownTitle'), message};
    }
    const line = editor.addProduct(product);
    if (!line) {
      const message = getValidationText('tooManyLines');
      return {tone: 'error', title: product.name, message};
    }
    const quantity = formatQuantity(line.qty, line.unit);
    const message = t('orderEntry.picker.added', {quantity});
    return {tone: 'success', title: product.name, message};
  }

  const tryAddByBarcode = code =>
    addByBarcode(code).catch(error => ({
      tone: 'error',
      title: code,
      message: getErrorText(error),
    }));

  /** A Bluetooth scanner types a code, then Enter. Tells whether `text` was one. */
  async function submitTypedCode(text) {
    const code = text.trim();
    if (!code) {
      return false;
    }
    const {tone, title, message} = await tryAddByBarcode(code);
    const isCode = tone !== 'warning' || BARCODE_PATTERN.test(code);
    if (isCode) {
      showToast(`${title} · ${message}`, tone);
    }
    return isCode;
  }

  return {
    submitTypedCode,
    openScanner() {
      setFeedback(null);
      setIsScannerVisible(true);
    },
    scannerProps: {
      isVisible: isScannerVisible,
      feedback,
      onScan: code => tryAddByBarcode(code).then(setFeedback),
      onClose: () => setIsScannerVisible(false),
    },
  };
}
