import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionButton, FittedText, ThemedText} from '../../../components';
import {SPACING} from '../../../constants';
import {formatMoney} from '../../../utils';

const RunningTotal = observer(function RunningTotal({editor, currency}) {
  const {t} = useTranslation();
  return (
    <View testID="runningTotal" style={styles.half}>
      <ThemedText variant="caption" color="secondary">
        {t('orders.itemCount', {count: editor.lineCount})}
      </ThemedText>
      <FittedText>{formatMoney(editor.total, currency)}</FittedText>
    </View>
  );
});

/** The order's size and total beside a button of `buttonProps`. */
export function RunningTotalBar({editor, currency, ...buttonProps}) {
  return (
    <View style={styles.bar}>
      <RunningTotal editor={editor} currency={currency} />
      <View style={styles.half}>
        <ActionButton {...buttonProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  half: {flex: 1},
});
