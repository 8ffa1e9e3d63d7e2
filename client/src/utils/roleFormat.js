import {i18n} from '../locales';

/** "Representative", "Supervisor" or "Supervisor · Admin". */
export function formatRole({role, isAdmin}) {
  const roleName = i18n.t(`common.roles.${role}`);
  return isAdmin ? `${roleName} · ${i18n.t('common.roles.admin')}` : roleName;
}
