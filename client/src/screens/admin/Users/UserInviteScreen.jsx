import {newUserSchema} from '@routebook/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  FormField,
  ScreenContainer,
  ScreenHeader,
  SubmitButton,
  useDiscardGuard,
} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useStores} from '../../../hooks/useStores';
import {OfflineNotice} from '../OfflineNotice';
import {InvitationView} from './InvitationView';
import {RoleFields} from './RoleFields';

export function UserInviteScreen() {
  const {t} = useTranslation();
  const {adminStore} = useStores();
  const [invitation, setInvitation] = useState(null);
  const {control, formState, setFocus, submit} = useSchemaForm({
    schema: newUserSchema,
    defaultValues: {name: '', email: '', role: 'rep', isAdmin: false},
    fieldsByErrorCode: {EMAIL_TAKEN: 'email'},
    onSubmit: async fields =>
      setInvitation(await adminStore.inviteUser(fields)),
  });
  const submission = useAsyncAction(submit);
  useDiscardGuard(formState.isDirty && !invitation);

  if (invitation) {
    return <InvitationView {...invitation} />;
  }
  return (
    <ScreenContainer
      header={<ScreenHeader title={t('admin.invite.title')} />}
      footer={
        <SubmitButton
          label={t('admin.invite.action')}
          submission={submission}
        />
      }>
      <OfflineNotice />
      <FormField
        control={control}
        name="name"
        icon="account-outline"
        label={t('admin.user.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        kind="email"
        autoComplete="off"
        icon="email-outline"
        label={t('auth.fields.email')}
        placeholder="name@company.com"
        hint={t('admin.invite.emailHint')}
      />
      <RoleFields control={control} />
    </ScreenContainer>
  );
}
