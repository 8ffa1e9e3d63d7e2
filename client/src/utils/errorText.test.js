import {emailSchema} from '@routebook/domain';
import {getErrorText, getValidationText} from './errorText';

test('a known code is translated', () => {
  const error = {code: 'INVALID_CREDENTIALS', message: 'password differs'};

  expect(getErrorText(error)).toBe('Wrong e-mail or password.');
});

test('an unknown code shows the reason', () => {
  const error = {code: 'NEWER_SERVER_CODE', message: 'quota exceeded'};

  expect(getErrorText(error)).toBe('Something went wrong: quota exceeded');
});

test('a reason that looks like a template stays text', () => {
  const reason = '$t(common.appName) {{reason}}';

  expect(getErrorText(new Error(reason))).toBe(
    `Something went wrong: ${reason}`,
  );
});

test('details fill the translation', () => {
  const error = {code: 'INVOICE_NUMBER_IN_USE', details: {minimum: 13}};

  expect(getErrorText(error)).toContain('Enter 13 or more');
});

test('a zod error reads as its first problem', () => {
  const {error} = emailSchema.safeParse('dana');

  expect(getErrorText(error)).toBe('Enter an e-mail like name@company.com');
});

test('a message that is no validation code gets the general text', () => {
  expect(getValidationText('Invalid input: expected string')).toBe(
    'Check this value',
  );
});
