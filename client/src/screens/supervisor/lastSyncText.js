import {i18n} from '../../locales';
import {formatAsOf} from '../../utils';

/** When the server last heard from `user`'s phone. */
export function getLastSyncText({active, isInvited, lastSyncAt}) {
  if (!active) {
    return i18n.t('team.deactivated');
  }
  if (lastSyncAt) {
    return i18n.t('team.lastSync', {time: formatAsOf(lastSyncAt)});
  }
  return i18n.t(isInvited ? 'team.invited' : 'team.neverSynced');
}
