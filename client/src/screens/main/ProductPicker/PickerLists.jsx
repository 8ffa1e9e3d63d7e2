/** The picker's three tabs. `listProps` are the PagedList props that they share. */
import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ChipGroup,
  EmptyListView,
  ListToolbar,
  PagedList,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {useStores} from '../../../hooks/useStores';
import {AddDueButton} from '../OrderEntry/AddDueButton';

function BrowsePrompt({onBrowse, ...promptProps}) {
  const {t} = useTranslation();
  return (
    <EmptyListView
      action={{label: t('orderEntry.picker.browse'), onPress: onBrowse}}
      {...promptProps}
    />
  );
}

export function UsualList({editor, usualQuery, onBrowse, listProps}) {
  const {t} = useTranslation();
  const products = usualQuery.data ?? [];
  return (
    <PagedList
      {...listProps}
      query={{...usualQuery, items: products}}
      header={
        products[0]?.usual.isDue && (
          <AddDueButton editor={editor} usualProducts={products} />
        )
      }
      empty={
        <BrowsePrompt
          icon="history"
          title={t('orderEntry.picker.noUsualTitle')}
          message={t('orderEntry.picker.noUsualMessage')}
          onBrowse={onBrowse}
        />
      }
    />
  );
}

export const InOrderList = observer(function InOrderList({
  editor,
  onBrowse,
  listProps,
}) {
  const {t} = useTranslation();
  return (
    <PagedList
      {...listProps}
      query={{items: editor.lines.map(line => line.product).filter(Boolean)}}
      empty={
        <BrowsePrompt
          icon="cart-outline"
          title={t('orderEntry.picker.noLinesTitle')}
          message={t('orderEntry.picker.noLinesMessage')}
          onBrowse={onBrowse}
        />
      }
    />
  );
});

function EmptyCatalogView() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isFreeMode} = useStores().companyStore;
  return (
    <EmptyListView
      icon="package-variant-closed"
      title={t('orderEntry.picker.noGoodsTitle')}
      message={t(
        isFreeMode
          ? 'orderEntry.picker.noGoodsFreeMessage'
          : 'orderEntry.picker.noGoodsConnectedMessage',
      )}
      action={
        isFreeMode && {
          icon: 'plus',
          label: t('orderEntry.picker.addProduct'),
          onPress: () => navigation.navigate(SCREENS.productEdit),
        }
      }
    />
  );
}

/** A search covers every group, so that a typed barcode is always found. */
export function CatalogList({query, onClearQuery, listProps}) {
  const {t} = useTranslation();
  const {catalogStore} = useStores();
  const [selectedGroup, setSelectedGroup] = useState(null);
  const group = query ? null : selectedGroup;
  const {data: groups = []} = useLiveQuery(
    useCallback(() => catalogStore.listGroups(), [catalogStore]),
  );
  const products = usePagedQuery(
    useCallback(
      page => catalogStore.searchProducts({query, group}, page),
      [catalogStore, group, query],
    ),
  );

  function clearFilters() {
    setSelectedGroup(null);
    onClearQuery();
  }

  return (
    <>
      {groups.length > 1 && !query && (
        <ListToolbar>
          <ChipGroup
            label={t('orderEntry.picker.group')}
            value={group}
            onChange={setSelectedGroup}
            options={[
              {value: null, label: t('orderEntry.picker.allGroups')},
              ...groups.map(name => ({value: name, label: name})),
            ]}
          />
        </ListToolbar>
      )}
      <PagedList
        {...listProps}
        // Another group, or the start of a search, scrolls back to the top.
        key={query ? 'search' : `group ${group}`}
        query={products}
        isFiltered={Boolean(query || group)}
        onClearFilters={clearFilters}
        empty={<EmptyCatalogView />}
      />
    </>
  );
}
