import {
  compareDecimals,
  getAdjustmentMoveQty,
  stockAdjustmentSchema,
  sumDecimals,
} from '@routebook/domain';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  BottomSheet,
  FormField,
  SegmentedControl,
  SubmitButton,
  ThemedText,
} from '../../../components';
import {createThemedStyles, RADIUS, SPACING} from '../../../constants';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useStores} from '../../../hooks/useStores';
import {formatQuantity} from '../../../utils';

const REASONS = ['receipt', 'writeoff', 'count'];

function BalancePreview({product, values}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {data: adjustment} = stockAdjustmentSchema.safeParse(values);
  const {balance, unit} = product;
  const nextBalance =
    adjustment &&
    sumDecimals([balance, getAdjustmentMoveQty(adjustment, balance)]);
  return (
    <>
      <View style={styles.balance}>
        <ThemedText color="primary">{t('goods.fields.balance')}</ThemedText>
        <ThemedText
          variant="label"
          color="primary"
          align="right"
          style={styles.balanceValue}>
          {nextBalance
            ? `${formatQuantity(balance)} → ${formatQuantity(nextBalance, unit)}`
            : formatQuantity(balance, unit)}
        </ThemedText>
      </View>
      {nextBalance && compareDecimals(nextBalance, '0') < 0 && (
        <Banner tone="warning" message={t('goods.adjust.negativeWarning')} />
      )}
    </>
  );
}

function StockAdjustForm({product, onSaved}) {
  const {t} = useTranslation();
  const {catalogStore} = useStores();
  const {control, setValue, submit} = useSchemaForm({
    schema: stockAdjustmentSchema,
    defaultValues: {reason: 'receipt', qty: ''},
    async onSubmit(adjustment) {
      await catalogStore.adjustStock(product.id, adjustment);
      onSaved();
    },
  });
  const submission = useAsyncAction(submit);
  const values = useWatch({control});

  return (
    <>
      <SegmentedControl
        label={t('goods.adjust.reason')}
        options={REASONS.map(value => ({
          value,
          label: t(`goods.moves.${value}`),
        }))}
        value={values.reason}
        onChange={reason => setValue('reason', reason)}
      />
      <FormField
        control={control}
        name="qty"
        kind="decimal"
        label={t(`goods.adjust.quantity.${values.reason}`)}
        suffix={product.unit}
      />
      <BalancePreview product={product} values={values} />
      <SubmitButton label={t('common.actions.save')} submission={submission} />
    </>
  );
}

export function StockAdjustSheet({product, isVisible, onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      title={t('goods.adjust.title')}
      isVisible={isVisible}
      onClose={onClose}>
      <StockAdjustForm product={product} onSaved={onClose} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({tones}) => ({
  balance: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: tones.primary.tint,
  },
  balanceValue: {flex: 1},
}));
