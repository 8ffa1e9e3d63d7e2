import {
  calculateOrderTotals,
  createId,
  derivePlanId,
  deriveRouteId,
  deriveStopId,
  formatInvoiceNumber,
  getTodayKey,
  mergeRouteStops,
  toMonthKey,
  toPrice,
  toQuantity,
} from '@routebook/domain';

export function formatDocumentNumber(invoiceNo) {
  return `SO-${String(invoiceNo).padStart(4, '0')}`;
}

export function toOrderLine({product, qty, price = product.price}) {
  return {
    id: createId(),
    productId: product.id,
    name: product.name,
    sku: product.sku,
    unit: product.unit,
    qty: toQuantity(qty),
    price: toPrice(price),
  };
}

export function toOrderRow({rep, client, lines, ...fields}, company, index) {
  const invoiceNo = company.nextInvoiceNo + index;
  const {status = 'accepted', date = getTodayKey()} = fields;
  const totals = calculateOrderTotals(lines.map(toOrderLine));
  return {
    repId: rep.id,
    clientId: client.id,
    version: 1,
    invoiceNo,
    number: formatInvoiceNumber(company.invoicePrefix, invoiceNo),
    date,
    status,
    ...totals,
    externalDocNo:
      status === 'accepted' ? formatDocumentNumber(invoiceNo) : null,
    ...fields,
  };
}

export function toRouteRow({rep, createdBy, date = getTodayKey(), stops}) {
  const id = deriveRouteId(rep.id, date);
  const plannedStops = mergeRouteStops(
    [],
    stops.map(({client}) => ({
      id: deriveStopId(id, client.id),
      clientId: client.id,
    })),
  );
  const storedStops = stops.map(({client, ...result}, index) => ({
    ...plannedStops[index],
    ...result,
  }));
  return {
    id,
    repId: rep.id,
    date,
    createdBy: createdBy.id,
    stops: storedStops,
  };
}

export function toPlanRow({
  rep,
  month = toMonthKey(getTodayKey()),
  ...targets
}) {
  return {id: derivePlanId(rep.id, month), repId: rep.id, month, ...targets};
}
