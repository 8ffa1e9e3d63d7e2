/** Accounting owns the name, tax ID, address and phone of a linked client. */
export function isOwnedByAccounting(client) {
  return Boolean(client.externalId);
}

/** Returns the fields of `edit` that the app may change on `client`. */
export function getEditableClientFields(client, edit) {
  const {name, taxId, address, phone, note} = edit;
  return isOwnedByAccounting(client)
    ? {note}
    : {name, taxId, address, phone, note};
}
