import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton, IconButton} from '../../../components';
import {SCREENS} from '../../../constants';
import {useStores} from '../../../hooks/useStores';
import {getErrorText} from '../../../utils';
import {BarcodeScanner} from '../Scanner/BarcodeScanner';

/** Opens the scanned product; a trader can add one for an unknown code. */
export function GoodsScanButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {catalogStore, companyStore} = useStores();
  const [isScanning, setIsScanning] = useState(false);
  // `{code, error}` of the last scan that opened no product.
  const [failure, setFailure] = useState(null);
  const unknownCode = !failure?.error && failure?.code;

  function closeScanner() {
    setIsScanning(false);
    setFailure(null);
  }

  async function openScannedProduct(code) {
    const product = await catalogStore.findProductByBarcode(code);
    if (product) {
      closeScanner();
      navigation.navigate(SCREENS.product, {productId: product.id});
    } else {
      setFailure({code});
    }
  }

  function getFeedback({code, error}) {
    return error
      ? {tone: 'error', title: code, message: getErrorText(error)}
      : {
          tone: 'warning',
          title: t('scanner.unknownTitle'),
          message: t('scanner.unknownMessage', {code}),
        };
  }

  function addProduct() {
    closeScanner();
    navigation.navigate(SCREENS.productEdit, {barcode: unknownCode});
  }

  return (
    <>
      <IconButton
        icon="barcode-scan"
        variant="tinted"
        label={t('scanner.title')}
        onPress={() => setIsScanning(true)}
      />
      <BarcodeScanner
        isVisible={isScanning}
        onScan={code =>
          openScannedProduct(code).catch(error => setFailure({code, error}))
        }
        onClose={closeScanner}
        feedback={failure && getFeedback(failure)}
        footer={
          unknownCode &&
          companyStore.isFreeMode && (
            <ActionButton
              icon="plus"
              label={t('goods.list.add')}
              onPress={addProduct}
            />
          )
        }
      />
    </>
  );
}
