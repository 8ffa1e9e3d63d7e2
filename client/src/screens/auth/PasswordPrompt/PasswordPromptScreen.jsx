import {zodResolver} from '@hookform/resolvers/zod';
import {loginSchema} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  EmptyListView,
  ErrorBanner,
  FormField,
  LinkButton,
  ScreenContainer,
  ScreenHeader,
  ThemedText,
} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useSignOut} from '../../../hooks/useSignOut';
import {useSessionStore, useStores} from '../../../hooks/useStores';

const passwordSchema = loginSchema.pick({password: true});

/** Renews the token after a 401. The user may go back and keep working. */
export const PasswordPromptScreen = observer(function PasswordPromptScreen({
  navigation,
}) {
  const {t} = useTranslation();
  const sessionStore = useSessionStore();
  const {companyStore} = useStores();
  const signOut = useSignOut();
  const form = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: {password: ''},
  });
  const {submit, isSubmitting, error} = useFormSubmit(
    form,
    async ({password}) => {
      await sessionStore.confirmPassword(password);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    {INVALID_CREDENTIALS: 'password'},
  );

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('auth.passwordPrompt.title')} />}
      footer={
        <>
          <ErrorBanner error={error} />
          <ActionButton
            label={t('auth.passwordPrompt.action')}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </>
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
        onSubmitEditing={submit}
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
