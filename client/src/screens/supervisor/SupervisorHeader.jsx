import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {ScreenHeader, ThemedText} from '../../components';
import {useStores} from '../../hooks/useStores';
import {formatAsOf} from '../../utils';

function getConnection({isLive, isOffline}) {
  if (isOffline) {
    return {color: 'warning', labelKey: 'today.sync.offline'};
  }
  return isLive ? {color: 'success', labelKey: 'team.live'} : null;
}

/** A screen's header with the state of the connection and the age of the data. */
export const SupervisorHeader = observer(
  function SupervisorHeader(headerProps) {
    const {t} = useTranslation();
    const {syncStore} = useStores();
    const {lastSyncAt} = syncStore;
    const connection = getConnection(syncStore);
    return (
      <ScreenHeader
        {...headerProps}
        subtitle={
          <>
            {connection && (
              <ThemedText variant="captionStrong" color={connection.color}>
                {`● ${t(connection.labelKey)} · `}
              </ThemedText>
            )}
            {lastSyncAt
              ? t('team.dataAsOf', {time: formatAsOf(lastSyncAt)})
              : t('common.states.loading')}
          </>
        }
      />
    );
  },
);
