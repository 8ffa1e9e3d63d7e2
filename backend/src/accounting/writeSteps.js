import {AccountingError} from './AccountingError.js';
import {RefusalError} from './RefusalError.js';

function getRefusalReason(error) {
  if (error instanceof RefusalError) {
    return error.message;
  }
  throw error;
}

/**
 * Implements a connector's writes for a system that keeps no reference of ours
 * unique. Each call looks the record up and resumes from its remote state. A
 * request that timed out may still run later, so a refusal counts only if a
 * second lookup finds no success.
 *
 * `clients` is `{findExternalId(clientId), create(client) → externalId}`.
 * `documents` is `{find(orderId), create(order) → id, rewrite(document, order),
 * confirm(document, order), discard(document)}`; `find` returns the order's
 * uncancelled documents as `{id, isConfirmed, number, total}`, oldest first.
 * A write that accounting refuses throws a RefusalError.
 */
export function createWriteSteps({clients, documents}) {
  async function findState({id, version}) {
    const found = await documents.find(id);
    const confirmed = found.find(document => document.isConfirmed);
    return {
      drafts: found.filter(document => !document.isConfirmed),
      acceptance: confirmed && {
        status: 'accepted',
        version,
        documentNumber: confirmed.number,
        total: confirmed.total,
      },
    };
  }

  async function getOrderResult(order) {
    return (await findState(order)).acceptance ?? null;
  }

  /** Runs `writeDrafts(drafts)` unless `order` already has a confirmed document. */
  async function writeUnlessAccepted(order, writeDrafts) {
    const {acceptance, drafts} = await findState(order);
    try {
      return acceptance ?? (await writeDrafts(drafts));
    } catch (error) {
      const reason = getRefusalReason(error);
      const rejection = {status: 'rejected', version: order.version, reason};
      return (await getOrderResult(order)) ?? rejection;
    }
  }

  async function discardAll(drafts) {
    for (const draft of drafts) {
      await documents.discard(draft);
    }
  }

  async function saveClient(client) {
    try {
      const externalId =
        (await clients.findExternalId(client.id)) ??
        (await clients.create(client));
      return {status: 'accepted', externalId};
    } catch (error) {
      const reason = getRefusalReason(error);
      const externalId = await clients.findExternalId(client.id);
      return externalId
        ? {status: 'accepted', externalId}
        : {status: 'rejected', reason};
    }
  }

  function prepareOrder(order) {
    return writeUnlessAccepted(order, async drafts => {
      const draft = drafts.find(({id}) => id === order.remoteId) ?? drafts[0];
      if (!draft) {
        return {status: 'prepared', remoteId: await documents.create(order)};
      }
      await documents.rewrite(draft, order);
      return {status: 'prepared', remoteId: draft.id};
    });
  }

  async function confirmOrder(order) {
    const result = await writeUnlessAccepted(order, async drafts => {
      const draft = drafts.find(({id}) => id === order.remoteId);
      if (!draft) {
        return null;
      }
      // Any other draft comes from a create request that ran after its timeout.
      await discardAll(drafts.filter(other => other !== draft));
      await documents.confirm(draft, order);
      return getOrderResult(order);
    });
    if (!result) {
      throw new AccountingError(
        'unavailable',
        `Document ${order.remoteId} was removed or left unconfirmed by accounting`,
      );
    }
    return result;
  }

  async function withdrawOrder(order) {
    const result = await writeUnlessAccepted(order, async drafts => {
      await discardAll(drafts);
      return getOrderResult(order);
    });
    if (result?.status === 'rejected') {
      throw new AccountingError(
        'unavailable',
        `Accounting refused to withdraw the order: ${result.reason}`,
      );
    }
    return result ?? {status: 'withdrawn'};
  }

  return {
    saveClient,
    prepareOrder,
    confirmOrder,
    getOrderResult,
    withdrawOrder,
  };
}
