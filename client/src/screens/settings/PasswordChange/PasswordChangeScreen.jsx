import {MIN_PASSWORD_LENGTH, passwordChangeSchema} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {
  FormField,
  ScreenContainer,
  ScreenHeader,
  showToast,
  SubmitButton,
} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useSessionStore} from '../../../hooks/useStores';
import {goBackIfFocused} from '../../../utils';

export function PasswordChangeScreen({navigation}) {
  const {t} = useTranslation();
  const sessionStore = useSessionStore();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaultValues: {currentPassword: '', newPassword: ''},
    fieldsByErrorCode: {WRONG_PASSWORD: 'currentPassword'},
    onSubmit: async passwords => {
      await sessionStore.changePassword(passwords);
      showToast(t('settings.password.saved'));
      goBackIfFocused(navigation);
    },
  });
  const submission = useAsyncAction(form.submit);

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('settings.password.title')} />}
      footer={
        <SubmitButton
          label={t('common.actions.save')}
          submission={submission}
        />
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
        onSubmitEditing={submission.run}
      />
    </ScreenContainer>
  );
}
