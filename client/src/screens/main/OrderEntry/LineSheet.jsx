import {calculateLineSum, createLineInputSchema} from '@routebook/domain';
import {useCallback, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  BottomSheet,
  ButtonRow,
  FormField,
  KeyValueRow,
  useFocusWhenOpen,
} from '../../../components';
import {SPACING} from '../../../constants';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {
  formatDecimalInput,
  formatMoney,
  formatPrice,
  formatQuantity,
} from '../../../utils';
import {addToOrder} from './addToOrder';

/**
 * Returns `{openLineSheet, lineSheetProps}`. `openLineSheet` is stable and takes
 * `{line, product, field}`, where one of `line` and `product` may be null.
 */
export function useLineSheet() {
  const [state, setState] = useState({target: null, isVisible: false});
  const openLineSheet = useCallback(
    target => setState({target, isVisible: true}),
    [],
  );
  const onClose = () => setState({...state, isVisible: false});
  return {openLineSheet, lineSheetProps: {...state, onClose}};
}

function LineForm({editor, target: {line, product, field}, currency, onClose}) {
  const {t} = useTranslation();
  const {unit, price} = line ?? product;
  const schema = createLineInputSchema(product?.qtyDecimals);
  const {control, setFocus, submit} = useSchemaForm({
    schema,
    defaultValues: {
      qty: formatDecimalInput(line?.qty ?? product.usual?.usualQty ?? '1'),
      price: formatDecimalInput(price),
    },
    onSubmit(values) {
      const targetLine = line ?? addToOrder(editor, product, values.qty);
      if (targetLine) {
        editor.updateLine(targetLine, values);
      }
      onClose();
    },
  });
  const {data: typedValues} = schema.safeParse(useWatch({control}));
  useFocusWhenOpen(() => setFocus(field));

  const getFieldProps = name => ({
    control,
    name,

    selectTextOnFocus: true,
    enterKeyHint: 'done',
    onSubmitEditing: () => submit(),
    style: styles.field,
  });

  function removeLine() {
    editor.removeLine(line);
    onClose();
  }

  return (
    <>
      <View style={styles.fields}>
        <FormField
          {...getFieldProps('qty')}
          kind={product?.qtyDecimals === 0 ? 'integer' : 'decimal'}
          label={t('orderEntry.lineSheet.quantity')}
          suffix={unit}
          hint={
            product &&
            t('orderEntry.stock.inStock', {
              quantity: formatQuantity(product.balance, unit),
            })
          }
        />
        <FormField
          {...getFieldProps('price')}
          kind="decimal"
          label={t('orderEntry.lineSheet.price')}
          hint={
            product &&
            t('orderEntry.price.list', {
              price: formatPrice(product.price, currency),
            })
          }
        />
      </View>
      <KeyValueRow
        label={t('orderEntry.lineSheet.sum')}
        value={
          typedValues && formatMoney(calculateLineSum(typedValues), currency)
        }
      />
      <ButtonRow>
        {line && (
          <ActionButton
            variant="dangerTinted"
            label={t('orderEntry.lineSheet.remove')}
            onPress={removeLine}
          />
        )}
        <ActionButton label={t('common.actions.done')} onPress={submit} />
      </ButtonRow>
    </>
  );
}

/** Takes a typed quantity and price. List rows so hold no text of their own. */
export function LineSheet({isVisible, ...formProps}) {
  const {target, onClose} = formProps;
  const item = target?.line ?? target?.product;
  return (
    <BottomSheet
      isVisible={isVisible}
      title={item?.name}
      subtitle={item?.sku}
      onClose={onClose}>
      {target && <LineForm {...formProps} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', gap: SPACING.md},
  field: {flex: 1},
});
