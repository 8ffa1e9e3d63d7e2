import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  IconButton,
  ListToolbar,
  ScreenContainer,
  ScreenHeader,
  SearchField,
  SegmentedControl,
} from '../../../components';
import {useCatalogTimestamp} from '../../../hooks/useCatalogTimestamp';
import {useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {goBackIfFocused} from '../../../utils';
import {LineSheet, useLineSheet} from '../OrderEntry/LineSheet';
import {SaveFailureBanner} from '../OrderEntry/SaveFailureBanner';
import {useOrderEditor, useUsualProducts} from '../OrderEntry/useOrderEditor';
import {BarcodeScanner} from '../Scanner/BarcodeScanner';
import {CatalogList, InOrderList, UsualList} from './PickerLists';
import {PickerRow} from './PickerRow';
import {RunningTotalBar} from './RunningTotalBar';
import {useBarcodeEntry} from './useBarcodeEntry';

const PickerTabs = observer(function PickerTabs({editor, ...controlProps}) {
  const {t} = useTranslation();
  const countSuffix = editor.lineCount > 0 ? ` · ${editor.lineCount}` : '';
  return (
    <SegmentedControl
      label={t('orderEntry.picker.tabs')}
      options={[
        {value: 'usual', label: t('orderEntry.picker.usual')},
        {value: 'all', label: t('orderEntry.picker.all')},
        {value: 'inOrder', label: t('orderEntry.picker.inOrder') + countSuffix},
      ]}
      {...controlProps}
    />
  );
});

/** The catalog as the order form. It opens over Order edit and returns to it. */
export const ProductPickerScreen = observer(function ProductPickerScreen({
  navigation,
}) {
  const {t} = useTranslation();
  const {companyStore} = useStores();
  const {currency} = companyStore;
  const refresh = useSyncRefresh();
  const editor = useOrderEditor();
  const usualQuery = useUsualProducts(editor.clientId);
  const stockTimestamp = useCatalogTimestamp('orderEntry.stockAsOf');
  const {openLineSheet, lineSheetProps} = useLineSheet();
  const {openScanner, submitTypedCode, scannerProps} = useBarcodeEntry(editor);
  const [query, setQuery] = useState('');
  const [selectedTab, setSelectedTab] = useState(null);
  const defaultTab = usualQuery.data?.length === 0 ? 'all' : 'usual';
  const tab = query ? 'all' : (selectedTab ?? defaultTab);

  function selectTab(nextTab) {
    setQuery('');
    setSelectedTab(nextTab);
  }

  async function submitSearch({nativeEvent}) {
    if (await submitTypedCode(nativeEvent.text)) {
      setQuery('');
    } else {
      Keyboard.dismiss();
    }
  }

  const tabProps = {
    editor,
    onBrowse: () => selectTab('all'),
    listProps: {
      onRefresh: refresh,
      keyboardDismissMode: 'on-drag',
      renderItem: ({item}) => (
        <PickerRow
          editor={editor}
          product={item}
          currency={currency}
          onType={openLineSheet}
        />
      ),
    },
  };

  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('orderEntry.addItems')}
          subtitle={[stockTimestamp, editor.client?.name]
            .filter(Boolean)
            .join(' · ')}
        />
      }
      footer={
        <>
          <SaveFailureBanner writer={editor.writer} />
          <RunningTotalBar
            editor={editor}
            currency={currency}
            label={t('orderEntry.picker.review')}
            onPress={() => goBackIfFocused(navigation)}
          />
        </>
      }>
      <ListToolbar>
        <SearchField
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={submitSearch}
          // The field keeps the focus for a Bluetooth scanner's next code.
          blurOnSubmit={false}
          placeholder={t('orderEntry.picker.search')}
          right={
            <IconButton
              icon="barcode-scan"
              variant="tinted"
              label={t('scanner.title')}
              onPress={openScanner}
            />
          }
        />
        <PickerTabs editor={editor} value={tab} onChange={selectTab} />
      </ListToolbar>
      {tab === 'usual' && <UsualList {...tabProps} usualQuery={usualQuery} />}
      {tab === 'all' && (
        <CatalogList
          {...tabProps}
          query={query}
          onClearQuery={() => selectTab('all')}
        />
      )}
      {tab === 'inOrder' && <InOrderList {...tabProps} />}
      <LineSheet editor={editor} currency={currency} {...lineSheetProps} />
      <BarcodeScanner
        {...scannerProps}
        footer={
          <RunningTotalBar
            editor={editor}
            currency={currency}
            label={t('common.actions.done')}
            onPress={scannerProps.onClose}
          />
        }
      />
    </ScreenContainer>
  );
});
