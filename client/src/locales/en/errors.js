/** The keys are values of `error.code`. */
export const errors = {
  unknown: 'Something went wrong: {{reason}}',
  NETWORK_ERROR: 'Can’t reach the server. Check your connection and try again.',
  INVALID_RESPONSE:
    'The answer didn’t come from a Routebook server. Check the server address, or sign in to this Wi-Fi network.',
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
};
