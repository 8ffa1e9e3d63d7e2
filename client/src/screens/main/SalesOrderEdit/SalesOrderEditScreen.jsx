import {useNavigation} from '@react-navigation/native';
import {getDisplayNumber} from '@routebook/domain';
import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Card,
  EmptyListView,
  FormScrollView,
  GroupedRow,
  ScreenContainer,
  ScreenHeader,
  SectionHeader,
  ThemedText,
  useDiscardGuard,
} from '../../../components';
import {SCREENS, SPACING} from '../../../constants';
import {useCatalogTimestamp} from '../../../hooks/useCatalogTimestamp';
import {useStores} from '../../../hooks/useStores';
import {AddDueButton} from '../OrderEntry/AddDueButton';
import {LineSheet, useLineSheet} from '../OrderEntry/LineSheet';
import {useOrderEditor, useUsualProducts} from '../OrderEntry/useOrderEditor';
import {EditableLineRow} from './EditableLineRow';
import {EditorBanners} from './EditorBanners';
import {CommentField, EditorDetails} from './EditorDetails';
import {EditorFooter} from './EditorFooter';

const getLineId = line => line.id;

const EditorHeader = observer(function EditorHeader({writer}) {
  const {t} = useTranslation();
  const isCorrection = writer.order.status === 'error';
  const isDraftSaved = !isCorrection && writer.isStored && !writer.error;
  return (
    <ScreenHeader
      title={
        isCorrection
          ? t('orderEntry.edit.correctionTitle', {
              number: getDisplayNumber(writer.order),
            })
          : t('orders.newOrder')
      }
      subtitle={isDraftSaved && t('orderEntry.edit.saved')}
    />
  );
});

const NoLinesCard = observer(function NoLinesCard({editor, addItemsAction}) {
  const {t} = useTranslation();
  const {data: usualProducts = []} = useUsualProducts(editor.clientId);
  return (
    <Card style={styles.emptyCard}>
      <EmptyListView
        isCompact
        icon="cart-outline"
        title={t('orderEntry.edit.emptyTitle')}
        message={t('orderEntry.edit.emptyMessage')}
      />
      <ActionButton isCompact icon="plus" {...addItemsAction} />
      {usualProducts[0]?.usual.isDue && (
        <AddDueButton editor={editor} usualProducts={usualProducts} />
      )}
    </Card>
  );
});

const LineList = observer(function LineList({editor, currency, onType}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const stockTimestamp = useCatalogTimestamp('orderEntry.stockAsOf');
  const lines = editor.lines.slice();
  const lineCount = lines.length;
  const addItemsAction = {
    label: t('orderEntry.addItems'),
    onPress: () => navigation.navigate(SCREENS.productPicker),
  };

  return (
    <FlashList
      data={lines}
      keyExtractor={getLineId}
      renderScrollComponent={FormScrollView}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <EditorBanners editor={editor} />
          <EditorDetails editor={editor} currency={currency} />
          {lineCount > 0 && (
            <SectionHeader
              title={t('orders.items', {lineCount})}
              action={addItemsAction}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <NoLinesCard editor={editor} addItemsAction={addItemsAction} />
      }
      renderItem={({item, index}) => (
        <GroupedRow isFirst={index === 0} isLast={index === lineCount - 1}>
          <EditableLineRow
            editor={editor}
            line={item}
            currency={currency}
            onType={onType}
          />
        </GroupedRow>
      )}
      ListFooterComponent={
        <View style={styles.footer}>
          {lineCount > 0 && stockTimestamp && (
            <ThemedText variant="caption" color="secondary" align="right">
              {stockTimestamp}
            </ThemedText>
          )}
          <CommentField editor={editor} style={styles.comment} />
        </View>
      }
    />
  );
});

/** Shows the editor that `useOrderActions` or the client picker has opened. */
export const SalesOrderEditScreen = observer(function SalesOrderEditScreen() {
  const {currency} = useStores().companyStore;
  const editor = useOrderEditor();
  const {openLineSheet, lineSheetProps} = useLineSheet();
  // Every change is saved, so leaving loses something only after a failed save.
  const allowLeaving = useDiscardGuard(Boolean(editor.writer.error));

  return (
    <ScreenContainer
      isScrollable={false}
      header={<EditorHeader writer={editor.writer} />}
      footer={
        <EditorFooter
          editor={editor}
          currency={currency}
          onStored={allowLeaving}
        />
      }>
      <View style={[styles.list, editor.isLocked && styles.lockedList]}>
        <LineList editor={editor} currency={currency} onType={openLineSheet} />
      </View>
      <LineSheet editor={editor} currency={currency} {...lineSheetProps} />
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  list: {flex: 1},
  lockedList: {pointerEvents: 'none'},
  content: {padding: SPACING.lg, paddingTop: SPACING.xs},
  header: {gap: SPACING.md, paddingBottom: SPACING.md},
  emptyCard: {paddingBottom: SPACING.lg},
  footer: {paddingTop: SPACING.xs},
  comment: {marginTop: SPACING.sm},
});
