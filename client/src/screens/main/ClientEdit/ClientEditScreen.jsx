import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryScreen, ScreenHeader} from '../../../components';
import {SCREENS} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';
import {ClientForm} from './ClientForm';

/** The `returnTo` parameter names a picker that waits for the new client. */
export function ClientEditScreen({navigation, route}) {
  const {t} = useTranslation();
  const {clientStore} = useStores();
  const {clientId, returnTo} = route.params ?? {};
  const query = useLiveQuery(
    useCallback(
      async () => (clientId ? clientStore.findClient(clientId) : {}),
      [clientId, clientStore],
    ),
  );

  function leaveForm(savedClientId) {
    if (returnTo) {
      navigation.popTo(
        returnTo,
        {createdClientId: savedClientId},
        {merge: true},
      );
    } else if (clientId) {
      navigation.goBack();
    } else {
      navigation.replace(SCREENS.client, {clientId: savedClientId});
    }
  }

  const header = (
    <ScreenHeader
      title={t(clientId ? 'clients.edit.title' : 'clients.list.new')}
    />
  );
  return (
    <QueryScreen query={query} header={header}>
      {client => (
        <ClientForm header={header} client={client} onSaved={leaveForm} />
      )}
    </QueryScreen>
  );
}
