import {i18n} from '../../../locales';

/** A stop can arrive one sync page before its client. */
export function getStopName(stop) {
  return stop.client.name ?? i18n.t('orders.unknownClient');
}
