import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryScreen, ScreenHeader} from '../../../components';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {ProductForm} from './ProductForm';

export function ProductEditScreen({route}) {
  const {t} = useTranslation();
  const {catalogStore} = useStores();
  const {productId, barcode} = route.params ?? {};
  const query = useLiveQuery(
    useCallback(
      async () =>
        productId
          ? catalogStore.findProduct(productId)
          : {barcode, unit: t('goods.edit.defaultUnit')},
      [barcode, catalogStore, productId, t],
    ),
  );
  const header = (
    <ScreenHeader
      title={t(productId ? 'goods.edit.title' : 'goods.list.new')}
    />
  );
  return (
    <QueryScreen query={query} header={header}>
      {product => <ProductForm header={header} product={product} />}
    </QueryScreen>
  );
}
