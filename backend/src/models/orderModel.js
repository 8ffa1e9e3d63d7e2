import {buildEventCall} from './eventModel.js';
import {buildForwardingCall} from './jobModel.js';

const UNIQUE_VIOLATION = '23505';

const INSERT_SQL = `
  WITH counter AS (
    UPDATE companies SET "nextInvoiceNo" = "nextInvoiceNo" + 1
    WHERE id = :companyId
    RETURNING "invoicePrefix", "nextInvoiceNo" - 1 AS "invoiceNo"
  )
  INSERT INTO orders ("companyId", id, "repId", "clientId", version,
    "invoiceNo", number, "temporaryNumber", date, "deliveryDate", comment,
    lines, total, status, "createdAt")
  SELECT :companyId, :id, :repId, :clientId, :version,
    "invoiceNo", "invoicePrefix" || "invoiceNo", :temporaryNumber, :date,
    :deliveryDate, :comment, :lines, :total, :status, :createdAt
  FROM counter
  RETURNING *, (:jobCall).id AS "jobId", :eventCall`;

/**
 * Reads in one round trip what an upload depends on. Returns
 * `{isStored, isClientKnown, products}`.
 */
export async function findUploadReferences(database, companyId, upload) {
  const {rows} = await database.raw(
    `SELECT
       EXISTS (SELECT FROM orders WHERE "companyId" = :companyId AND id = :id)
         AS "isStored",
       EXISTS (SELECT FROM clients WHERE "companyId" = :companyId AND id = :clientId)
         AS "isClientKnown",
       (SELECT coalesce(json_agg(product), '[]') FROM (
          SELECT id, name, sku, unit, "qtyDecimals" FROM products
          WHERE "companyId" = :companyId AND id = ANY(:productIds)
        ) AS product) AS products`,
    {
      companyId,
      id: upload.id,
      clientId: upload.clientId,
      productIds: upload.lines.map(line => line.productId),
    },
  );
  return rows[0];
}

/**
 * Inserts `order` with the company's next invoice number, adds the forwarding
 * job and publishes the event. Returns null when the order's id is stored.
 *
 * It is one statement, so the company's lock spans no round trip. Updating the
 * counter takes that lock, before the row gets its revision. A duplicate id
 * fails the whole statement, which leaves no gap in the numbers.
 */
export async function insertNumberedOrder(database, order) {
  const {companyId, repId} = order;
  const jobCall = buildForwardingCall(database, companyId);
  const eventCall = buildEventCall(database, {companyId, type: 'order', repId});
  try {
    const {rows} = await database.raw(INSERT_SQL, {
      ...order,
      jobCall,
      eventCall,
    });
    return rows[0];
  } catch (error) {
    if (error.code === UNIQUE_VIOLATION && error.constraint === 'orders_pkey') {
      return null;
    }
    throw error;
  }
}

/**
 * Returns the highest counter value that, after `invoicePrefix`, spells an
 * issued number: "A15" is both "A1" + 5 and "A" + 15. Returns 0 for none.
 */
export async function findHighestInvoiceNo(database, companyId, invoicePrefix) {
  const {rows} = await database.raw(
    `SELECT coalesce(max(suffix::bigint), 0) AS "invoiceNo"
     FROM orders, substr(number, length(:invoicePrefix) + 1) AS suffix
     WHERE "companyId" = :companyId
       AND starts_with(number, :invoicePrefix)
       AND suffix ~ '^[1-9][0-9]{0,8}$'`,
    {companyId, invoicePrefix},
  );
  return rows[0].invoiceNo;
}
