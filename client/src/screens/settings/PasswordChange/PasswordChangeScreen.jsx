import {zodResolver} from '@hookform/resolvers/zod';
import {MIN_PASSWORD_LENGTH, passwordChangeSchema} from '@routebook/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  ErrorBanner,
  FormField,
  ScreenContainer,
  ScreenHeader,
  showToast,
} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useSessionStore} from '../../../hooks/useStores';

export function PasswordChangeScreen({navigation}) {
  const {t} = useTranslation();
  const sessionStore = useSessionStore();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: {currentPassword: '', newPassword: ''},
  });
  const {submit, isSubmitting, error} = useFormSubmit(
    form,
    async passwords => {
      await sessionStore.changePassword(passwords);
      showToast(t('settings.password.saved'));
      navigation.goBack();
    },
    {WRONG_PASSWORD: 'currentPassword'},
  );

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('settings.password.title')} />}
      footer={
        <>
          <ErrorBanner error={error} />
          <ActionButton
            label={t('common.actions.save')}
            isBusy={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <FormField
        control={form.control}
        name="currentPassword"
        kind="password"
        icon="lock-outline"
        label={t('auth.fields.currentPassword')}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormField
        control={form.control}
        name="newPassword"
        kind="password"
        icon="lock-plus-outline"
        label={t('auth.fields.newPassword')}
        hint={t('auth.fields.passwordHint', {minimum: MIN_PASSWORD_LENGTH})}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </ScreenContainer>
  );
}
