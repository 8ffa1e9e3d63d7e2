import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  IconButton,
  QueryScreen,
  ScreenContainer,
  ScreenHeader,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {ProductSummary} from './ProductSummary';
import {StockAdjustSheet} from './StockAdjustSheet';
import {StockHistory} from './StockHistory';

function TraderProductView({header, product}) {
  const {t} = useTranslation();
  const [isAdjusting, setIsAdjusting] = useState(false);
  return (
    <ScreenContainer
      isScrollable={false}
      header={header}
      footer={
        <ActionButton
          icon="plus-minus-variant"
          label={t('goods.adjust.title')}
          onPress={() => setIsAdjusting(true)}
        />
      }>
      <StockHistory
        productId={product.id}
        header={<ProductSummary product={product} />}
      />
      <StockAdjustSheet
        product={product}
        isVisible={isAdjusting}
        onClose={() => setIsAdjusting(false)}
      />
    </ScreenContainer>
  );
}

export function ProductCardScreen({navigation, route}) {
  const {t} = useTranslation();
  const {catalogStore, companyStore} = useStores();
  const {isFreeMode} = companyStore;
  const {productId} = route.params;
  const refresh = useSyncRefresh();
  const query = useLiveQuery(
    useCallback(
      () => catalogStore.findProduct(productId),
      [catalogStore, productId],
    ),
  );
  const editButton = (
    <IconButton
      icon="pencil-outline"
      label={t('goods.edit.title')}
      onPress={() => navigation.navigate(SCREENS.productEdit, {productId})}
    />
  );
  const header = (
    <ScreenHeader
      title={t('goods.product.title')}
      right={isFreeMode && editButton}
    />
  );

  return (
    <QueryScreen query={query} header={header}>
      {product =>
        isFreeMode ? (
          <TraderProductView header={header} product={product} />
        ) : (
          <ScreenContainer header={header} onRefresh={refresh}>
            <ProductSummary product={product} />
          </ScreenContainer>
        )
      }
    </QueryScreen>
  );
}
