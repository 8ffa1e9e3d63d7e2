import {isPlannedStop} from '@routebook/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionSheet,
  IconButton,
  showToast,
  useConfirmation,
} from '../../../components';
import {useStores} from '../../../hooks/useStores';
import {formatDate, formatRole} from '../../../utils';
import {RepeatSheet} from './RepeatSheet';

/** The actions on a whole route. `users` are all who can own one. */
export function RouteMenu({routeKey, stops, users}) {
  const {t} = useTranslation();
  const {routeBuilderStore} = useStores();
  const confirm = useConfirmation();
  const [sheetName, setSheetName] = useState(null);
  const plannedCount = stops.filter(isPlannedStop).length;
  const otherUsers = users.filter(
    user => user.active && user.id !== routeKey.repId,
  );
  const getSheetProps = name => ({
    isVisible: sheetName === name,
    onClose: () => setSheetName(null),
  });

  async function reassignStops({id, name}) {
    const isConfirmed = await confirm({
      title: t('routeBuilder.reassign.confirmTitle', {count: plannedCount}),
      message: t('routeBuilder.reassign.confirmMessage', {name}),
      confirmLabel: t('routeBuilder.reassign.confirm'),
    });
    if (isConfirmed) {
      await routeBuilderStore.reassignPlannedStops(routeKey, id);
      showToast(t('routeBuilder.reassign.done', {name}));
    }
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.actions.more')}
        onPress={() => setSheetName('menu')}
      />
      <ActionSheet
        {...getSheetProps('menu')}
        title={formatDate(routeKey.date, 'weekday')}
        actions={[
          {
            icon: 'calendar-sync-outline',
            label: t('routeBuilder.repeat.title'),
            description: t('routeBuilder.repeat.description'),
            isDisabled: stops.length === 0,
            onPress: () => setSheetName('repeat'),
          },
          {
            icon: 'account-arrow-right-outline',
            label: t('routeBuilder.reassign.title'),
            description: t('routeBuilder.reassign.description'),
            isDisabled: plannedCount === 0 || otherUsers.length === 0,
            onPress: () => setSheetName('reassign'),
          },
        ]}
      />
      <RepeatSheet {...getSheetProps('repeat')} routeKey={routeKey} />
      <ActionSheet
        {...getSheetProps('reassign')}
        title={t('routeBuilder.reassign.chooseRep')}
        actions={otherUsers.map(user => ({
          icon: 'account-outline',
          label: user.name,
          description: formatRole(user),
          onPress: () => reassignStops(user),
        }))}
      />
    </>
  );
}
