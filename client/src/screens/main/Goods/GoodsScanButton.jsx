import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton, IconButton} from '../../../components';
import {SCREENS} from '../../../constants';
import {useStores} from '../../../hooks/useStores';
import {BarcodeScanner} from '../Scanner/BarcodeScanner';

/** Opens the scanned product; a trader can add one for an unknown code. */
export function GoodsScanButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {catalogStore, companyStore} = useStores();
  const [isScanning, setIsScanning] = useState(false);
  const [unknownCode, setUnknownCode] = useState(null);

  function closeScanner() {
    setIsScanning(false);
    setUnknownCode(null);
  }

  async function openScannedProduct(code) {
    const product = await catalogStore.findProductByBarcode(code);
    if (product) {
      closeScanner();
      navigation.navigate(SCREENS.product, {productId: product.id});
    } else {
      setUnknownCode(code);
    }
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
        onScan={openScannedProduct}
        onClose={closeScanner}
        feedback={
          unknownCode && {
            tone: 'warning',
            title: t('scanner.unknownTitle'),
            message: t('scanner.unknownMessage', {code: unknownCode}),
          }
        }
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
