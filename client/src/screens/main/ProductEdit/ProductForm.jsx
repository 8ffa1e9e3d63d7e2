import {useNavigation} from '@react-navigation/native';
import {createId, productSchema} from '@routebook/domain';
import {useCallback, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  ChipGroup,
  FormField,
  ScreenContainer,
  showToast,
  useDiscardGuard,
} from '../../../components';
import {SPACING} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useStores} from '../../../hooks/useStores';
import {formatDecimalInput} from '../../../utils';
import {ArchiveButton} from '../Archive/ArchiveButton';
import {BarcodeField} from './BarcodeField';

function getFormValues({name, sku, unit, price, group, barcode, balance}) {
  return {
    name: name ?? '',
    sku: sku ?? '',
    unit: unit ?? '',
    group: group ?? '',
    barcode: barcode ?? '',
    price: price ? formatDecimalInput(price) : '',
    balance: balance ? formatDecimalInput(balance) : '',
  };
}

/** `product` is a stored product, or the initial fields of a new one. */
export function ProductForm({header, product}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {catalogStore, companyStore} = useStores();
  // A fixed id makes a repeated Save write the same product.
  const [id] = useState(product.id ?? createId);
  const {data: groups = []} = useLiveQuery(
    useCallback(() => catalogStore.listGroups(), [catalogStore]),
  );
  const {control, formState, setValue, submit} = useSchemaForm({
    schema: productSchema,
    defaultValues: getFormValues(product),
    fieldsByErrorCode: {SKU_IN_USE: 'sku', BARCODE_IN_USE: 'barcode'},
    async onSubmit(values) {
      await catalogStore.saveProduct({...values, id});
      showToast(t('goods.edit.saved'));
      closeForm();
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const selectedGroup = useWatch({control, name: 'group'});
  const setField = (name, value) => setValue(name, value, {shouldDirty: true});

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  async function archiveProduct() {
    await catalogStore.setProductArchived(id, true);
    closeForm();
  }

  return (
    <ScreenContainer
      header={header}
      footer={
        <ActionButton label={t('common.actions.save')} onPress={submit} />
      }>
      <FormField control={control} name="name" label={t('goods.fields.name')} />
      <View style={styles.row}>
        <FormField
          control={control}
          name="price"
          kind="decimal"
          label={t('goods.fields.price')}
          suffix={companyStore.currency}
          style={styles.wide}
        />
        <FormField
          control={control}
          name="unit"
          kind="code"
          label={t('goods.fields.unit')}
          style={styles.narrow}
        />
      </View>
      <FormField
        control={control}
        name="balance"
        kind="decimal"
        label={t('goods.fields.balance')}
        hint={t('goods.edit.balanceHint')}
      />
      <FormField
        control={control}
        name="sku"
        kind="code"
        label={t('goods.fields.sku')}
      />
      <BarcodeField
        control={control}
        onScan={code => setField('barcode', code)}
      />
      <FormField
        control={control}
        name="group"
        label={t('goods.fields.group')}
      />
      {groups.length > 0 && (
        <ChipGroup
          label={t('goods.edit.existingGroups')}
          options={groups.map(group => ({value: group, label: group}))}
          value={selectedGroup}
          onChange={group => setField('group', group)}
        />
      )}
      {product.id && !product.archived && (
        <ArchiveButton name={product.name} onArchive={archiveProduct} />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  wide: {flex: 3},
  narrow: {flex: 2},
});
