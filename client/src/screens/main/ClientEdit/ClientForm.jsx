import {createId, isOwnedByAccounting} from '@routebook/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Banner,
  FormField,
  ScreenContainer,
  useDiscardGuard,
} from '../../../components';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useStores} from '../../../hooks/useStores';
import {formatDecimalInput} from '../../../utils';
import {ArchiveButton} from '../Archive/ArchiveButton';

/** The fields that accounting owns once it has the client, with their props. */
const CONTACT_FIELDS = {
  name: {kind: 'text', icon: 'storefront-outline'},
  address: {kind: 'text', icon: 'map-marker-outline'},
  phone: {kind: 'phone', icon: 'phone-outline'},
  taxId: {kind: 'code', icon: 'card-account-details-outline'},
};
const DEBT_FIELDS = ['debt', 'overdueDebt'];

function getFormValues(client) {
  return Object.fromEntries([
    ...[...Object.keys(CONTACT_FIELDS), 'note'].map(name => [
      name,
      client[name] ?? '',
    ]),
    ...DEBT_FIELDS.map(name => [
      name,
      client[name] ? formatDecimalInput(client[name]) : '',
    ]),
  ]);
}

/** `client` is `{}` for a new one. `onSaved` gets the client's id. */
export function ClientForm({header, client, onSaved}) {
  const {t} = useTranslation();
  const {clientStore, companyStore} = useStores();
  const {isFreeMode, currency} = companyStore;
  const isLinked = isOwnedByAccounting(client);
  // A fixed id makes a repeated Save write the same client.
  const [id] = useState(client.id ?? createId);
  const {control, formState, submit} = useSchemaForm({
    schema: clientStore.clientSchema,
    defaultValues: getFormValues(client),
    async onSubmit(values) {
      await clientStore.saveClient({...values, id});
      closeForm();
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function closeForm() {
    allowLeaving();
    onSaved(id);
  }

  async function archiveClient() {
    await clientStore.setClientArchived(id, true);
    closeForm();
  }

  return (
    <ScreenContainer
      header={header}
      footer={
        <ActionButton label={t('common.actions.save')} onPress={submit} />
      }>
      {isLinked && (
        <Banner
          icon="lock-outline"
          message={t('clients.edit.ownedByAccounting')}
        />
      )}
      {Object.entries(CONTACT_FIELDS).map(([name, fieldProps]) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`clients.fields.${name}`)}
          readOnly={isLinked}
          {...fieldProps}
        />
      ))}
      <FormField
        control={control}
        name="note"
        label={t('clients.fields.note')}
        multiline
      />
      {isFreeMode &&
        DEBT_FIELDS.map(name => (
          <FormField
            key={name}
            control={control}
            name={name}
            kind={name === 'debt' ? 'signedDecimal' : 'decimal'}
            label={t(`clients.fields.${name}`)}
            suffix={currency}
          />
        ))}
      {isFreeMode && client.id && !client.archived && (
        <ArchiveButton name={client.name} onArchive={archiveClient} />
      )}
    </ScreenContainer>
  );
}
