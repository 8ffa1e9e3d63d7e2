import {loginSchema} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  EmptyListView,
  FormField,
  LinkButton,
  ScreenContainer,
  ScreenHeader,
  SubmitButton,
  ThemedText,
} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useSignOut} from '../../../hooks/useSignOut';
import {useSessionStore, useStores} from '../../../hooks/useStores';
import {goBackIfFocused} from '../../../utils';

const passwordSchema = loginSchema.pick({password: true});

/** Renews the token after a 401. The user may go back and keep working. */
export const PasswordPromptScreen = observer(function PasswordPromptScreen({
  navigation,
}) {
  const {t} = useTranslation();
  const sessionStore = useSessionStore();
  const {companyStore} = useStores();
  const signOut = useSignOut();
  const form = useSchemaForm({
    schema: passwordSchema,
    defaultValues: {password: ''},
    fieldsByErrorCode: {INVALID_CREDENTIALS: 'password'},
    onSubmit: async ({password}) => {
      await sessionStore.confirmPassword(password);
      goBackIfFocused(navigation);
    },
  });
  const submission = useAsyncAction(form.submit);

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('auth.passwordPrompt.title')} />}
      footer={
        <SubmitButton
          label={t('auth.passwordPrompt.action')}
          submission={submission}
        />
      }>
      <EmptyListView
        isCompact
        icon="lock-clock"
        tone="warning"
        title={t('auth.passwordPrompt.heading')}
        message={t('auth.passwordPrompt.message', {
          email: companyStore.user.email,
        })}
      />
      <FormField
        control={form.control}
        name="password"
        kind="password"
        icon="lock-outline"
        label={t('auth.fields.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submission.run}
      />
      <ThemedText variant="caption" color="secondary">
        {t('auth.passwordPrompt.forgotten')}
      </ThemedText>
      <LinkButton
        label={t('auth.signOut.action')}
        color="error"
        onPress={signOut}
      />
    </ScreenContainer>
  );
});
