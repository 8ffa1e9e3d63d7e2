import {calculateLineSum, sumDecimals, toMoney} from '@routebook/domain';

const FIRST_DOCUMENT_NUMBER = 1001;

function toOrderResult({
  version,
  status,
  documentNumber,
  total,
  reason,
  pendingUntil,
}) {
  if (Date.now() < pendingUntil) {
    return {version, status: 'pending'};
  }
  return status === 'accepted'
    ? {version, status, documentNumber, total}
    : {version, status: 'rejected', reason};
}

function addTax(netTotal, taxRate) {
  const tax = calculateLineSum({qty: taxRate, price: netTotal});
  return toMoney(sumDecimals([netTotal, tax]));
}

/** The records of the mock accounting, held in the JSON-serializable `state`. */
export function createLedger(state) {
  function findDocument(id) {
    return state.documents.find(document => document.id === id);
  }

  function storeDocument(document) {
    state.documents = state.documents.filter(({id}) => id !== document.id);
    state.documents.push(document);
  }

  function findUnknownReference({clientExternalId, lines}) {
    const {clients, products} = state.catalog;
    if (!clients.some(client => client?.externalId === clientExternalId)) {
      return `Unknown client ${clientExternalId}`;
    }
    const unknownLine = lines.find(
      line =>
        !products.some(item => item?.externalId === line.productExternalId),
    );
    return unknownLine && `Unknown product ${unknownLine.productExternalId}`;
  }

  function createDocumentNumber() {
    state.issuedNumberCount += 1;
    return `SO-${FIRST_DOCUMENT_NUMBER + state.issuedNumberCount - 1}`;
  }

  /** Stores `order` unless it is a repeat; `reason` refuses it. */
  function saveOrder(order, {reason, pendingMs, taxRate}) {
    const storedDocument = findDocument(order.id);
    if (storedDocument?.status === 'withdrawn') {
      return {
        version: order.version,
        status: 'rejected',
        reason: 'The order was withdrawn',
      };
    }
    const isResend =
      storedDocument?.status === 'rejected' &&
      order.version > storedDocument.version;
    if (storedDocument && !isResend) {
      return toOrderResult(storedDocument);
    }
    const refusalReason = reason ?? findUnknownReference(order);
    const outcome = refusalReason
      ? {status: 'rejected', reason: refusalReason}
      : {
          status: 'accepted',
          documentNumber: createDocumentNumber(),
          total: addTax(order.total, taxRate),
        };
    const pendingUntil = Date.now() + pendingMs;
    const document = {...order, ...outcome, pendingUntil};
    storeDocument(document);
    return toOrderResult(document);
  }

  function getOrderResult(id) {
    const document = findDocument(id);
    return document && document.status !== 'withdrawn'
      ? toOrderResult(document)
      : null;
  }

  /** Returns null, or the result of a document that cannot be withdrawn. */
  function withdrawOrder(id) {
    const result = getOrderResult(id);
    if (result && result.status !== 'rejected') {
      return result;
    }
    storeDocument({...findDocument(id), id, status: 'withdrawn'});
    return null;
  }

  /** Stores `client` once per id; `reason` refuses it. */
  function saveClient({id, ...fields}, {reason}) {
    const {clients} = state.catalog;
    const storedClient = clients.find(client => client?.clientId === id);
    if (storedClient) {
      return {status: 'accepted', externalId: storedClient.externalId};
    }
    if (reason) {
      return {status: 'rejected', reason};
    }
    const externalId = `RB-${id}`;
    clients.push({
      ...fields,
      externalId,
      clientId: id,
      debt: '0.00',
      overdueDebt: '0.00',
    });
    return {status: 'accepted', externalId};
  }

  return {saveOrder, getOrderResult, withdrawOrder, saveClient};
}
