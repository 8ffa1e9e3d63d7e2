/** The icon and tone of each `company.accounting.status`. */
export const ACCOUNTING_APPEARANCES = {
  notConfigured: {icon: 'link-variant-off', tone: 'secondary'},
  connected: {icon: 'link-variant', tone: 'success'},
  invalidCredentials: {icon: 'key-remove', tone: 'error'},
  missingRights: {icon: 'shield-lock', tone: 'error'},
  wrongAddress: {icon: 'web-off', tone: 'error'},
  unavailable: {icon: 'lan-disconnect', tone: 'warning'},
};
