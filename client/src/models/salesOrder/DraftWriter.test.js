import {setUpConnectedPhone} from '../../../../dev/testing/phoneFixture';

const fixture = setUpConnectedPhone();

/** Opens the rep's editor on a refused order, which a supervisor then resends. */
async function openOvertakenEditor() {
  const {accounting, company, phone} = fixture;
  accounting.configure({behavior: 'refuse'});
  const refusedOrder = await phone.waitForStatus(
    await phone.sendOrder(),
    'error',
  );
  const editor = await phone.stores.salesOrderStore.openEditor(refusedOrder);

  accounting.configure({behavior: 'accept'});
  const supervisorPhone = await fixture.openPhone(company.supervisor);
  await supervisorPhone.stores.salesOrderStore.sendOrder(
    await supervisorPhone.findOrder(refusedOrder),
  );
  await supervisorPhone.sync();
  await phone.waitForStatus(refusedOrder, 'accepted');
  return editor;
}

test('edits to an order that someone else has resent go on in one new draft', async () => {
  const editor = await openOvertakenEditor();

  for (const qty of ['5', '6']) {
    editor.lines[0].setQty(qty);
    await editor.writer.save();
  }

  expect(editor.writer.hasLostConflict).toBe(true);
  expect(await fixture.phone.listOrders({status: 'draft'})).toMatchObject([
    {lines: [{qty: '6'}]},
  ]);
});

test('a Send that discovers the conflict makes no second order', async () => {
  const editor = await openOvertakenEditor();
  editor.lines[0].setQty('5');

  expect((await editor.send()).status).toBe('draft');
});
