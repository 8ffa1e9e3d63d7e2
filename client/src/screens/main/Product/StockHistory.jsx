import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyListView, PagedList, SectionHeader} from '../../../components';
import {SCREENS} from '../../../constants';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {useStores} from '../../../hooks/useStores';
import {StockMoveRow} from './StockMoveRow';

/** The product's stock moves, below a `header` that scrolls with them. */
export function StockHistory({productId, header}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {catalogStore} = useStores();
  const moves = usePagedQuery(
    useCallback(
      page => catalogStore.listStockMoves(productId, page),
      [catalogStore, productId],
    ),
  );
  const openOrder = orderId =>
    navigation.navigate(SCREENS.salesOrder, {orderId});

  return (
    <PagedList
      query={moves}
      header={
        <>
          {header}
          <SectionHeader title={t('goods.product.history')} />
        </>
      }
      renderItem={({item}) => (
        <StockMoveRow
          move={item}
          onPress={item.orderId ? () => openOrder(item.orderId) : undefined}
        />
      )}
      empty={
        <EmptyListView
          isCompact
          icon="history"
          title={t('goods.product.noMovesTitle')}
          message={t('goods.product.noMovesMessage')}
        />
      }
    />
  );
}
