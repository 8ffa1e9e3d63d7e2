import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, showToast, ThemedText} from '../../../components';
import {useAdapters} from '../../../hooks/useStores';

export function ClientContacts({client}) {
  const {t} = useTranslation();
  const {linking} = useAdapters();
  const {phone, address, lat, lng, note} = client;
  if (!phone && !address && !note) {
    return null;
  }

  const showNoAppToast = () => showToast(t('clients.client.noApp'), 'error');

  return (
    <RowGroup>
      {phone ? (
        <ListRow
          icon="phone"
          tone="success"
          title={phone}
          subtitle={t('clients.client.call')}
          onPress={() => linking.callPhone(phone).catch(showNoAppToast)}
        />
      ) : null}
      {address ? (
        <ListRow
          icon="map-marker"
          tone="accent"
          title={address}
          titleLineCount={5}
          subtitle={t('clients.client.openMaps')}
          onPress={() =>
            linking.openMaps({address, lat, lng}).catch(showNoAppToast)
          }
        />
      ) : null}
      {note ? (
        <ListRow
          icon="note-text"
          tone="warning"
          title={t('clients.fields.note')}>
          <ThemedText color="secondary">{note}</ThemedText>
        </ListRow>
      ) : null}
    </RowGroup>
  );
}
