import {ORDER_STATUSES} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionSheet,
  Chip,
  ChipGroup,
  DateRangeSheet,
  IconButton,
  ListToolbar,
  SearchField,
} from '../../../components';
import {SPACING} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {formatDateRange, formatQuantity} from '../../../utils';

const FREE_MODE_STATUSES = ['draft', 'accepted', 'cancelled'];
/** The statuses that ask for the user's action come first. */
const ACTION_STATUSES = ['draft', 'queued', 'error'];
const CONNECTED_MODE_STATUSES = [
  ...new Set([...ACTION_STATUSES, ...ORDER_STATUSES]),
];

function StatusChips({filter, onChange}) {
  const {t} = useTranslation();
  const {companyStore, salesOrderStore} = useStores();
  const {data: counts = {}} = useLiveQuery(
    useCallback(
      () => salesOrderStore.countOrdersByStatus({...filter, status: null}),
      [filter, salesOrderStore],
    ),
  );
  const statuses = companyStore.isFreeMode
    ? FREE_MODE_STATUSES
    : CONNECTED_MODE_STATUSES;
  const getLabel = status =>
    t(`orders.statuses.${status}`) +
    (counts[status] ? ` ${formatQuantity(counts[status])}` : '');

  return (
    <ChipGroup
      label={t('orders.list.status')}
      value={filter.status}
      onChange={status => onChange({status})}
      options={[
        {value: null, label: t('orders.list.all')},
        ...statuses.map(status => ({value: status, label: getLabel(status)})),
      ]}
    />
  );
}

function ActiveFilterChip({label, onRemove}) {
  const {t} = useTranslation();
  return (
    <Chip
      icon="close"
      label={label}
      aria-label={t('orders.list.removeFilter', {filter: label})}
      onPress={onRemove}
    />
  );
}

/** Search, dates, status and, for a supervisor, the rep. `onChange` merges. */
export const OrderFilterBar = observer(function OrderFilterBar({
  filter,
  onChange,
}) {
  const {t} = useTranslation();
  const {companyStore, salesOrderStore} = useStores();
  const [openSheet, setOpenSheet] = useState(null);
  const {data: users = []} = useLiveQuery(
    useCallback(() => salesOrderStore.listOrderAuthors(), [salesOrderStore]),
  );
  const {isSupervisor} = companyStore;
  const rep = isSupervisor && users.find(user => user.id === filter.repId);
  const range = filter.startDate && {
    from: filter.startDate,
    to: filter.endDate,
  };
  const setRange = nextRange =>
    onChange({
      startDate: nextRange?.from ?? null,
      endDate: nextRange?.to ?? null,
    });
  const getSheetProps = name => ({
    isVisible: openSheet === name,
    title: t(`orders.list.${name}`),
    onClose: () => setOpenSheet(null),
  });
  const renderSheetButton = (name, icon, isActive) => (
    <IconButton
      icon={icon}
      variant={isActive ? 'filled' : 'tinted'}
      label={t(`orders.list.${name}`)}
      onPress={() => setOpenSheet(name)}
    />
  );

  return (
    <ListToolbar>
      <SearchField
        value={filter.query}
        onChangeText={query => onChange({query})}
        placeholder={t('orders.list.search')}
        right={
          <>
            {isSupervisor && renderSheetButton('rep', 'account-outline', rep)}
            {renderSheetButton('dates', 'calendar-range', range)}
          </>
        }
      />
      <View>
        <StatusChips filter={filter} onChange={onChange} />
        <View style={styles.activeFilters}>
          {rep && (
            <ActiveFilterChip
              label={rep.name}
              onRemove={() => onChange({repId: null})}
            />
          )}
          {range && (
            <ActiveFilterChip
              label={formatDateRange(range)}
              onRemove={() => setRange(null)}
            />
          )}
        </View>
      </View>
      <DateRangeSheet
        {...getSheetProps('dates')}
        value={range}
        onChange={setRange}
      />
      <ActionSheet
        {...getSheetProps('rep')}
        actions={[{id: null, name: t('orders.list.allReps')}, ...users].map(
          user => ({
            label: user.name,
            isSelected: user.id === filter.repId,
            onPress: () => onChange({repId: user.id}),
          }),
        )}
      />
    </ListToolbar>
  );
});

const styles = StyleSheet.create({
  activeFilters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
});
