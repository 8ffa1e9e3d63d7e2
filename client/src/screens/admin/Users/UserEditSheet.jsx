import {userChangeSchema} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  FormField,
  showToast,
  SubmitButton,
} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useStores} from '../../../hooks/useStores';
import {RoleFields} from './RoleFields';

function UserEditForm({user: {id, name, role, isAdmin}, onSaved}) {
  const {t} = useTranslation();
  const {adminStore} = useStores();
  const {control, submit} = useSchemaForm({
    schema: userChangeSchema,
    defaultValues: {name, role, isAdmin},
    onSubmit: async changes => {
      await adminStore.updateUser(id, changes);
      showToast(t('admin.user.saved'));
      onSaved();
    },
  });
  const submission = useAsyncAction(submit);

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('admin.user.name')}
        autoCapitalize="words"
      />
      <RoleFields control={control} />
      <SubmitButton label={t('common.actions.save')} submission={submission} />
    </>
  );
}

export function UserEditSheet({user, isVisible, onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      title={t('admin.user.edit')}
      isVisible={isVisible}
      onClose={onClose}>
      <UserEditForm user={user} onSaved={onClose} />
    </BottomSheet>
  );
}
