import {useTranslation} from 'react-i18next';
import {StatusBadge} from '../../../components';

/** Renders nothing for an active user who has set a password. */
export function UserStatusBadge({user, style}) {
  const {t} = useTranslation();
  if (!user.active) {
    return (
      <StatusBadge
        icon="account-off-outline"
        label={t('admin.users.deactivated')}
        style={style}
      />
    );
  }
  return user.isInvited ? (
    <StatusBadge
      tone="warning"
      icon="clock-outline"
      label={t('admin.users.invited')}
      style={style}
    />
  ) : null;
}
