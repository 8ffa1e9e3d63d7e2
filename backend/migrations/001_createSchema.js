/**
 * Columns are named as the API's fields. Records whose ids come from outside
 * have the key ("companyId", id), so one company's ids mean nothing in another.
 */
const SCHEMA_SQL = `
CREATE SEQUENCE revisions;

-- One row. A new epoch makes every phone start a full pull.
CREATE TABLE "databaseState" (
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  -- This table's OID when the epoch began. It differs in a restored dump.
  "tableOid" oid NOT NULL
);
INSERT INTO "databaseState" ("tableOid") VALUES ('"databaseState"'::regclass);

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  "taxId" text NOT NULL DEFAULT '',
  "invoiceDetails" text NOT NULL DEFAULT '',
  "invoicePrefix" text NOT NULL DEFAULT 'INV-',
  "nextInvoiceNo" bigint NOT NULL DEFAULT 1,
  currency text NOT NULL,
  "catalogRefreshedAt" timestamptz,
  "accountingConnector" text,
  -- The endpoint and credentials, encrypted.
  "accountingSettings" text,
  -- Goes up when the company switches to another accounting database.
  "accountingGeneration" integer NOT NULL DEFAULT 0,
  -- {kind, message} of the last refresh and forwarding run, if they failed.
  "refreshFailure" jsonb,
  "forwardingFailure" jsonb,
  "isRefreshRequested" boolean NOT NULL DEFAULT false,
  "nextRefreshAt" timestamptz NOT NULL DEFAULT now(),
  -- The backoff of the whole queue while accounting does not answer.
  "outageCount" integer NOT NULL DEFAULT 0,
  "outageRetryAt" timestamptz NOT NULL DEFAULT now(),
  "skippedRowCount" integer NOT NULL DEFAULT 0,
  "skippedRows" jsonb NOT NULL DEFAULT '[]',
  -- [{after, before}]: for each restore, the revisions that the backup lacked.
  "lostRevisions" jsonb NOT NULL DEFAULT '[]',
  "createdAt" timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "companyId" uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  email text NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('rep', 'supervisor')),
  "isAdmin" boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true,
  "passwordHash" text,
  "invitationHash" text UNIQUE,
  "invitationExpiresAt" timestamptz,
  "lastSyncAt" timestamptz,
  revision bigint NOT NULL DEFAULT nextval('revisions'),
  UNIQUE ("companyId", id),
  CHECK (role = 'supervisor' OR NOT "isAdmin")
);
CREATE INDEX ON users ("companyId", revision);

CREATE TABLE sessions (
  "tokenHash" text PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users,
  "expiresAt" timestamptz NOT NULL
);
CREATE INDEX ON sessions ("userId");

-- The layout that rate-limiter-flexible expects.
CREATE TABLE "rateLimits" (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE products (
  "companyId" uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  "externalId" text,
  sku text NOT NULL,
  name text NOT NULL,
  unit text NOT NULL,
  "group" text,
  price numeric NOT NULL,
  balance numeric NOT NULL,
  barcode text,
  "qtyDecimals" smallint NOT NULL DEFAULT 3,
  archived boolean NOT NULL DEFAULT false,
  "searchText" text NOT NULL,
  "updatedAt" timestamptz NOT NULL DEFAULT now(),
  revision bigint NOT NULL DEFAULT nextval('revisions'),
  PRIMARY KEY ("companyId", id),
  UNIQUE ("companyId", "externalId")
);
CREATE INDEX ON products ("companyId", revision);

CREATE TABLE clients (
  "companyId" uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  "externalId" text,
  name text NOT NULL,
  "taxId" text,
  address text NOT NULL DEFAULT '',
  lat double precision,
  lng double precision,
  phone text,
  note text,
  debt numeric NOT NULL DEFAULT 0,
  "overdueDebt" numeric NOT NULL DEFAULT 0,
  "syncState" text NOT NULL CHECK ("syncState" IN ('pending', 'synced', 'error')),
  "errorText" text,
  archived boolean NOT NULL DEFAULT false,
  "searchText" text NOT NULL,
  -- Set in place of "externalId" when accounting matched it to another client.
  "duplicateExternalId" text,
  -- The revision of a user's last edit, which an older copy must not undo.
  "editRevision" bigint NOT NULL DEFAULT 0,
  "failureCount" integer NOT NULL DEFAULT 0,
  "nextAttemptAt" timestamptz NOT NULL DEFAULT now(),
  "updatedAt" timestamptz NOT NULL DEFAULT now(),
  revision bigint NOT NULL DEFAULT nextval('revisions'),
  PRIMARY KEY ("companyId", id),
  UNIQUE ("companyId", "externalId")
);
CREATE INDEX ON clients ("companyId", revision);
CREATE INDEX ON clients ("companyId") WHERE "syncState" = 'pending';

CREATE TABLE orders (
  "companyId" uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  "repId" uuid NOT NULL,
  "clientId" uuid NOT NULL,
  version integer NOT NULL,
  -- The counter value in "number". It is also the order of arrival.
  "invoiceNo" bigint NOT NULL,
  number text NOT NULL,
  "temporaryNumber" text,
  date date NOT NULL,
  "deliveryDate" date,
  comment text,
  -- [{id, productId, name, sku, unit, qty, price, sum}], always written whole.
  lines jsonb NOT NULL,
  -- Lets a sync bound its page without reading the lines.
  "linesByteCount" integer GENERATED ALWAYS AS (octet_length(lines::text)) STORED,
  total numeric NOT NULL,
  status text NOT NULL
    CHECK (status IN ('queued', 'sent', 'accepted', 'error', 'cancelled')),
  "externalDocNo" text,
  "externalTotal" numeric,
  "errorText" text,
  "cancelRequested" boolean NOT NULL DEFAULT false,
  -- Set before the first call to accounting. From then on a cancel must ask it.
  "mayExistInAccounting" boolean NOT NULL DEFAULT false,
  -- It was unfinished in a restored backup, or came back from a phone.
  "isRecoverable" boolean NOT NULL DEFAULT false,
  -- It may have been cancelled since the backup: look it up, do not submit it.
  "isHeld" boolean NOT NULL DEFAULT false,
  "remoteId" text,
  "pollCount" integer NOT NULL DEFAULT 0,
  "failureCount" integer NOT NULL DEFAULT 0,
  "nextAttemptAt" timestamptz NOT NULL DEFAULT now(),
  "createdAt" timestamptz NOT NULL DEFAULT now(),
  "updatedAt" timestamptz NOT NULL DEFAULT now(),
  revision bigint NOT NULL DEFAULT nextval('revisions'),
  PRIMARY KEY ("companyId", id),
  FOREIGN KEY ("companyId", "repId") REFERENCES users ("companyId", id),
  FOREIGN KEY ("companyId", "clientId") REFERENCES clients
);
CREATE INDEX ON orders ("companyId", revision);
CREATE INDEX ON orders ("repId", revision);
CREATE INDEX ON orders ("companyId", "invoiceNo")
  WHERE status IN ('queued', 'sent') OR "cancelRequested";

CREATE TABLE routes (
  "companyId" uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  "repId" uuid NOT NULL,
  date date NOT NULL,
  "createdBy" uuid NOT NULL REFERENCES users,
  -- [{id, clientId, position, status, checkInAt, lat, lng, skipReason}]
  stops jsonb NOT NULL,
  "editRevision" bigint NOT NULL DEFAULT nextval('revisions'),
  revision bigint NOT NULL DEFAULT nextval('revisions'),
  PRIMARY KEY ("companyId", id),
  UNIQUE ("repId", date),
  FOREIGN KEY ("companyId", "repId") REFERENCES users ("companyId", id)
);
CREATE INDEX ON routes ("companyId", revision);
CREATE INDEX ON routes ("repId", revision);

CREATE TABLE plans (
  "companyId" uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  "repId" uuid NOT NULL,
  month text NOT NULL,
  "targetSum" numeric NOT NULL,
  "targetVisits" integer NOT NULL,
  "editRevision" bigint NOT NULL DEFAULT nextval('revisions'),
  revision bigint NOT NULL DEFAULT nextval('revisions'),
  PRIMARY KEY ("companyId", id),
  UNIQUE ("repId", month),
  FOREIGN KEY ("companyId", "repId") REFERENCES users ("companyId", id)
);
CREATE INDEX ON plans ("companyId", revision);
CREATE INDEX ON plans ("repId", revision);
`;

export async function up(database) {
  await database.raw(SCHEMA_SQL);
}

export async function down(database) {
  await database.raw(`
    DROP TABLE plans, routes, orders, clients, products, "rateLimits", sessions,
      users, companies, "databaseState";
    DROP SEQUENCE revisions;
  `);
}
