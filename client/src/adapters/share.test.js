import Share from 'react-native-share';
import {share} from './share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE = {
  path: '/cache/Счёт 1.pdf',
  mimeType: 'application/pdf',
  title: 'Invoice',
};

beforeEach(() => {
  Share.open.mockReset().mockResolvedValue({success: true, message: ''});
});

test('shares a file by its percent-encoded URL', async () => {
  expect(await share.shareFile(FILE)).toBe(true);
  expect(Share.open.mock.calls[0][0]).toMatchObject({
    url: 'file:///cache/%D0%A1%D1%87%D1%91%D1%82%201.pdf',
    type: 'application/pdf',
  });
});

test('shares text', async () => {
  expect(await share.shareText({message: 'Code 123'})).toBe(true);
  expect(Share.open.mock.calls[0][0].message).toBe('Code 123');
});

test('resolves to false when the user closes the sheet', async () => {
  Share.open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {dismissedAction: true, success: false, message: ''};
  });
  expect(await share.shareFile(FILE)).toBe(false);
});
