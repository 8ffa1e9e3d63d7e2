/** The keys are values of `error.code`. */
export const errors = {
  unknown: 'Something went wrong: {{reason}}',
  NETWORK_ERROR: 'Can’t reach the server. Check your connection and try again.',
  INVALID_RESPONSE:
    'The answer didn’t come from a Routebook server. Check the server address, or sign in to this Wi-Fi network.',
  INVALID_SERVER_ADDRESS: 'Enter an address like orders.company.com',
  INSECURE_SERVER_ADDRESS:
    'Routebook connects only over HTTPS. Remove “http://” from the address',
  INVOICE_NUMBER_IN_USE: 'Earlier numbers are taken. Enter {{minimum}} or more',
  ORDER_NOT_CANCELLABLE: 'This order can no longer be cancelled.',
  TOO_MANY_STOPS: 'A route holds at most {{maximum}} stops.',
  SKU_IN_USE: 'Another product, maybe an archived one, has this SKU.',
  BARCODE_IN_USE: 'Another product, maybe an archived one, has this barcode.',
  ORDER_NOT_EDITABLE: 'This order can no longer be edited.',
  STORAGE_FULL:
    'There is no room to save on this phone. Free some space and try again.',
  DATABASE_DAMAGED:
    'The data file on this phone is damaged. Restart the phone and try again.',
  DATABASE_TOO_NEW:
    'This data was saved by a newer Routebook. Install the latest version to open it.',
  MIGRATION_FAILED:
    'Your data couldn’t be prepared for this version and was left as it was. Try again, or install the next update.',
  VALIDATION_FAILED: 'The server didn’t accept this: {{reason}}',
  UNAUTHENTICATED: 'Your session has ended. Enter your password again.',
  INVALID_CREDENTIALS: 'Wrong e-mail or password.',
  USER_DEACTIVATED:
    'You cannot sign in: this account is deactivated. Ask your company’s admin.',
  FORBIDDEN: 'Your role doesn’t allow this. Ask your company’s admin.',
  NOT_FOUND: 'This record wasn’t found.',
  ORDER_CONFLICT: 'This order has changed in the meantime. Check its status.',
  RATE_LIMITED: 'Too many attempts. Wait a few minutes and try again.',
  INTERNAL_ERROR: 'The server had a problem. Try again in a moment.',
  ACCOUNTING_INVALID_CREDENTIALS: 'Accounting refused these credentials.',
  ACCOUNTING_MISSING_RIGHTS:
    'This accounting user lacks rights that Routebook needs.',
  ACCOUNTING_WRONG_ADDRESS:
    'No accounting system of this kind can be used at this address.',
  ACCOUNTING_UNAVAILABLE: 'Accounting isn’t answering. Try again later.',
  MALFORMED_REQUEST:
    'The server couldn’t read the request. Update the app and try again.',
  ROUTE_CONFLICT: 'This route belongs to another representative or day.',
  PLAN_CONFLICT: 'This plan belongs to another representative or month.',
  DATABASE_RESTORED:
    'The server was restored from a backup. Your changes will be sent after the next sync.',
  PAYLOAD_TOO_LARGE: 'This is too large to send. Split it into smaller parts.',
  UNKNOWN_CLIENT: 'The server doesn’t know this client. Choose another one.',
  UNKNOWN_PRODUCT: 'One of the goods is no longer in the catalog. Remove it.',
  UNKNOWN_USER: 'This person is no longer in the company.',
  INVALID_INVITATION:
    'This code is wrong, already used or expired. Ask your admin for a new one.',
  WRONG_PASSWORD: 'That isn’t your current password.',
  EMAIL_TAKEN: 'Someone already uses this e-mail.',
  LAST_ADMIN:
    'The company needs one active admin. Make someone else an admin first.',
  ADMIN_MUST_BE_SUPERVISOR: 'Only a supervisor can be an admin.',
  INVOICE_NUMBER_TOO_LOW:
    'The next invoice number can only go up, so that no number repeats.',
  ACCOUNTING_ORDERS_WAITING:
    'Some orders are still on their way to the current accounting database. Wait for them or cancel them first.',
  SERVICE_UNAVAILABLE:
    'The server is temporarily unavailable. Try again in a few minutes.',
};
