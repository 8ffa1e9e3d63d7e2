import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Banner,
  ButtonRow,
  FittedText,
  showToast,
  ThemedText,
} from '../../../components';
import {SCREENS, SPACING} from '../../../constants';
import {formatMoney, getValidationText} from '../../../utils';
import {SaveFailureBanner} from '../OrderEntry/SaveFailureBanner';
import {useIsSettled} from './useIsSettled';

const OrderTotal = observer(function OrderTotal({editor, currency}) {
  const {t} = useTranslation();
  return (
    <View style={styles.totalRow}>
      <ThemedText variant="rowTitle">{t('orders.total')}</ThemedText>
      <FittedText testID="orderTotal" align="right" style={styles.total}>
        {formatMoney(editor.total, currency)}
      </FittedText>
    </View>
  );
});

/**
 * Send lies where "Review order" and "Edit order" were on the previous screen,
 * so it ignores the second tap of a double tap on them.
 */
function SendButton({onPress}) {
  const {t} = useTranslation();
  const isSettled = useIsSettled();
  return (
    <ActionButton
      icon="send"
      label={t('orderEntry.edit.send')}
      disabled={!isSettled}
      onPress={onPress}
    />
  );
}

export const EditorFooter = observer(function EditorFooter({
  editor,
  currency,
  onStored,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sendProblem, writer} = editor;
  const isCorrection = writer.order.status === 'error';

  async function saveAndClose() {
    await writer.save();
    if (!writer.isStored) {
      showToast(t('orderEntry.edit.emptyNotSaved'), 'primary');
    } else if (navigation.isFocused()) {
      showToast(
        t(
          isCorrection
            ? 'orderEntry.edit.correctionSaved'
            : 'orderEntry.edit.saved',
        ),
      );
      onStored();
      navigation.goBack();
    }
  }

  async function send() {
    Keyboard.dismiss();
    const order = await editor.send();
    if (order && order.status !== 'draft' && navigation.isFocused()) {
      onStored();
      // Replaces this screen when no Order detail lies under it.
      navigation.popTo(SCREENS.salesOrder, {orderId: order.id});
    }
  }

  return (
    <>
      <SaveFailureBanner writer={writer} />
      {writer.hasLostConflict && (
        <Banner tone="warning" message={t('orderEntry.edit.lostConflict')} />
      )}
      {sendProblem && (
        <Banner
          tone="error"
          title={sendProblem.lineName}
          message={getValidationText(sendProblem.code)}
        />
      )}
      <OrderTotal editor={editor} currency={currency} />
      <ButtonRow>
        <ActionButton
          variant="neutral"
          label={t(
            isCorrection ? 'common.actions.save' : 'orderEntry.edit.saveDraft',
          )}
          onPress={saveAndClose}
        />
        <SendButton onPress={send} />
      </ButtonRow>
    </>
  );
});

const styles = StyleSheet.create({
  totalRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  total: {flex: 1},
});
