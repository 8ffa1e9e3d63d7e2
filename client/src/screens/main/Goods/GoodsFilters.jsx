import {compareStructural} from 'mobx';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChipGroup, LinkButton, showToast, SwitchRow} from '../../../components';
import {SPACING} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';

export const GoodsFilters = observer(function GoodsFilters({filter, onChange}) {
  const {t} = useTranslation();
  const {catalogStore} = useStores();
  const {data: storedGroups = []} = useLiveQuery(
    useCallback(() => catalogStore.listGroups(), [catalogStore]),
  );
  // A saved filter may name a group that has no products any more.
  const groups = [...new Set([...storedGroups, filter.group])].filter(Boolean);

  async function saveAsDefault() {
    await catalogStore.saveDefaultFilter(filter);
    showToast(t('goods.list.filterSaved'));
  }

  return (
    <>
      {groups.length > 0 && (
        <ChipGroup
          label={t('goods.fields.group')}
          options={[
            {value: null, label: t('goods.list.allGroups')},
            ...groups.map(group => ({value: group, label: group})),
          ]}
          value={filter.group}
          onChange={group => onChange({group})}
        />
      )}
      <View style={styles.row}>
        <SwitchRow
          isSwitchLeading
          label={t('goods.list.includeZeroStock')}
          value={filter.includeZeroStock}
          onChange={includeZeroStock => onChange({includeZeroStock})}
          style={styles.toggle}
        />
        {!compareStructural(filter, catalogStore.defaultFilter) && (
          <LinkButton
            label={t('goods.list.saveAsDefault')}
            onPress={saveAsDefault}
          />
        )}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  toggle: {flex: 1},
});
