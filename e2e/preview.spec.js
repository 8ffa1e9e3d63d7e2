import {getTab} from './support/controls.js';
import {expect, test} from './support/fixtures.js';

const A4_MEDIA_BOX = /\/MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/;

test('a rep stays signed in without a connection', async ({
  company,
  openPhone,
}) => {
  const phone = await openPhone({user: company.rep});
  await expect(getTab(phone.page, 'Settings')).toBeVisible();

  await phone.setOnline(false);
  await phone.restart();

  await expect(getTab(phone.page, 'Settings')).toBeVisible();
});

test('the proxy authenticates the event socket', async ({
  company,
  openPhone,
}) => {
  const {page} = await openPhone();

  const outcome = await page.evaluate(
    token =>
      new Promise(resolve => {
        const socket = new WebSocket(
          `ws://${location.host}/events?token=${token}`,
        );
        socket.onopen = () => resolve('open');
        socket.onerror = () => resolve('error');
      }),
    company.rep.token,
  );

  expect(outcome).toBe('open');
});

test('the preview prints HTML as an A4 PDF', async ({preview, request}) => {
  const response = await request.post(`${preview.url}/preview-tools/pdf`, {
    data: {html: '<h1>Invoice</h1>'},
  });

  expect((await response.body()).toString('latin1')).toMatch(A4_MEDIA_BOX);
});
