import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyListView,
  IconButton,
  ListToolbar,
  PagedList,
  ScreenContainer,
  ScreenHeader,
  SearchField,
  showErrorToast,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {UNFILTERED_GOODS} from '../../../models/catalog/CatalogStore';
import {useCatalogTimestamp} from '../../../hooks/useCatalogTimestamp';
import {ArchiveLink} from '../Archive/ArchiveLink';
import {GoodsFilters} from './GoodsFilters';
import {GoodsRow} from './GoodsRow';
import {GoodsScanButton} from './GoodsScanButton';

export const GoodsScreen = observer(function GoodsScreen({navigation}) {
  const {t} = useTranslation();
  const {catalogStore, companyStore} = useStores();
  const {isFreeMode, currency} = companyStore;
  const refresh = useSyncRefresh();
  const timestamp = useCatalogTimestamp('goods.list.asOf');
  const [filter, setFilter] = useState(catalogStore.defaultFilter);
  const products = usePagedQuery(
    useCallback(
      page => catalogStore.searchProducts(filter, page),
      [catalogStore, filter],
    ),
  );
  const {data: productCount} = useLiveQuery(
    useCallback(() => catalogStore.countProducts(), [catalogStore]),
  );
  const hasProducts = productCount !== 0;

  const changeFilter = changes => setFilter({...filter, ...changes});
  const addProduct = () => navigation.navigate(SCREENS.productEdit);
  const openProduct = ({id}) =>
    navigation.navigate(SCREENS.product, {productId: id});

  // A Bluetooth scanner types the code and presses Enter.
  async function openProductByBarcode() {
    const product = await catalogStore.findProductByBarcode(filter.query);
    if (product) {
      changeFilter({query: ''});
      openProduct(product);
    }
  }

  const emptyView = isFreeMode ? (
    <EmptyListView
      icon="archive-outline"
      title={t('goods.list.emptyTitle')}
      message={t('goods.list.emptyMessage')}
      action={{icon: 'plus', label: t('goods.list.add'), onPress: addProduct}}
      secondaryAction={{
        label: t('goods.list.import'),
        onPress: () =>
          navigation.navigate(SCREENS.import, {entity: 'products'}),
      }}
    />
  ) : (
    <EmptyListView
      icon="archive-outline"
      title={t('goods.list.notSyncedTitle')}
      message={t('goods.list.notSyncedMessage')}
      action={{icon: 'sync', label: t('goods.list.sync'), onPress: refresh}}
    />
  );

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('common.tabs.goods')}
          subtitle={timestamp}
          left={isFreeMode && <ArchiveLink entity="products" />}
          right={
            isFreeMode && (
              <IconButton
                icon="plus"
                label={t('goods.list.new')}
                onPress={addProduct}
              />
            )
          }
        />
      }>
      {hasProducts && (
        <ListToolbar>
          <SearchField
            placeholder={t('goods.list.search')}
            value={filter.query}
            onChangeText={query => changeFilter({query})}
            onSubmitEditing={() => openProductByBarcode().catch(showErrorToast)}
            right={<GoodsScanButton />}
          />
          <GoodsFilters filter={filter} onChange={changeFilter} />
        </ListToolbar>
      )}
      <PagedList
        query={products}
        renderItem={({item}) => (
          <GoodsRow
            product={item}
            currency={currency}
            onPress={() => openProduct(item)}
          />
        )}
        isFiltered={hasProducts}
        onClearFilters={() => setFilter(UNFILTERED_GOODS)}
        empty={emptyView}
        onRefresh={refresh}
      />
    </ScreenContainer>
  );
});
