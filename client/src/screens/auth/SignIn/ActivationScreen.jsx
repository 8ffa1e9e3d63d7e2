import {activationSchema, MIN_PASSWORD_LENGTH} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {
  EmptyListView,
  FormField,
  ScreenContainer,
  ScreenHeader,
  SubmitButton,
} from '../../../components';
import {useSessionStore} from '../../../hooks/useStores';
import {ServerAddressField} from './ServerAddress';
import {useServerForm} from './useServerForm';

export function ActivationScreen({route}) {
  const {t} = useTranslation();
  const sessionStore = useSessionStore();
  const {form, submission} = useServerForm({
    schema: activationSchema,
    defaultValues: {...route.params, invitationCode: '', password: ''},
    authenticate: invitation => sessionStore.activate(invitation),
  });

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('auth.activation.title')} />}
      footer={
        <SubmitButton
          label={t('auth.activation.action')}
          submission={submission}
        />
      }>
      <EmptyListView
        isCompact
        icon="account-key-outline"
        title={t('auth.activation.heading')}
        message={t('auth.activation.message')}
      />
      <ServerAddressField control={form.control} />
      <FormField
        control={form.control}
        name="invitationCode"
        kind="code"
        icon="ticket-confirmation-outline"
        label={t('auth.fields.invitationCode')}
        autoCapitalize="characters"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        kind="password"
        icon="lock-outline"
        label={t('auth.fields.newPassword')}
        hint={t('auth.fields.passwordHint', {minimum: MIN_PASSWORD_LENGTH})}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submission.run}
      />
    </ScreenContainer>
  );
}
