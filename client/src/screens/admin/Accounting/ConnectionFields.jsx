import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField, SegmentedControl, ThemedText} from '../../../components';

const ENDPOINT_EXAMPLES = {
  tryton: 'https://erp.company.com/database',
  dolibarr: 'https://erp.company.com',
  http: 'https://erp.company.com/routebook',
};

export function ConnectionFields({control}) {
  const {t} = useTranslation();
  const {field: connector} = useController({control, name: 'connector'});
  // These are accounting's credentials: the phone must not offer the user's own.
  const getCredentialProps = name => ({
    control,
    name: `credentials.${name}`,
    label: t(`admin.connection.${name}`),
    autoComplete: 'off',
  });

  return (
    <>
      <SegmentedControl
        label={t('admin.connection.system')}
        options={Object.keys(ENDPOINT_EXAMPLES).map(value => ({
          value,
          label: t(`admin.connectors.${value}.name`),
        }))}
        value={connector.value}
        onChange={connector.onChange}
      />
      <FormField
        control={control}
        name="endpoint"
        kind="url"
        icon="web"
        label={t('admin.connection.endpoint')}
        placeholder={ENDPOINT_EXAMPLES[connector.value]}
        hint={t(`admin.connectors.${connector.value}.endpointHint`)}
      />
      {connector.value === 'dolibarr' ? (
        <FormField
          {...getCredentialProps('apiKey')}
          kind="password"
          icon="key-outline"
        />
      ) : (
        <>
          <FormField
            {...getCredentialProps('username')}
            kind="code"
            icon="account-outline"
          />
          <FormField
            {...getCredentialProps('password')}
            kind="password"
            icon="lock-outline"
          />
        </>
      )}
      <ThemedText variant="caption" color="secondary">
        {t('admin.connection.storageNote')}
      </ThemedText>
    </>
  );
}
