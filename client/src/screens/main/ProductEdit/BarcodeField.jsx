import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormField, IconButton} from '../../../components';
import {BarcodeScanner} from '../Scanner/BarcodeScanner';

export function BarcodeField({control, onScan}) {
  const {t} = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <FormField
        control={control}
        name="barcode"
        kind="code"
        label={t('goods.fields.barcode')}
        right={
          <IconButton
            icon="barcode-scan"
            label={t('scanner.title')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      <BarcodeScanner
        isVisible={isScanning}
        onScan={code => {
          setIsScanning(false);
          onScan(code);
        }}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}
