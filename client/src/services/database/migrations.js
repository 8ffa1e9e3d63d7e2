import {CREATE_SEARCH_INDEX_SQL} from '../../repositories/productRepository';

/**
 * Each migration is a list of statements; the schema version is its 1-based
 * index. The SQL must run on SQLite 3.9. Decimals are stored as text.
 */
export const MIGRATIONS = [
  [
    'CREATE TABLE metadata (id TEXT PRIMARY KEY, value TEXT NOT NULL)',

    `CREATE TABLE users (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      email TEXT,
      role TEXT NOT NULL,
      isAdmin INTEGER NOT NULL,
      active INTEGER NOT NULL,
      isInvited INTEGER NOT NULL,
      lastSyncAt TEXT,
      revision INTEGER
    )`,

    `CREATE TABLE products (
      id TEXT PRIMARY KEY,
      sku TEXT,
      name TEXT NOT NULL,
      unit TEXT,
      "group" TEXT,
      price TEXT NOT NULL,
      balance TEXT NOT NULL,
      barcode TEXT,
      qtyDecimals INTEGER,
      archived INTEGER NOT NULL,
      searchText TEXT NOT NULL,
      updatedAt TEXT
    )`,
    CREATE_SEARCH_INDEX_SQL,

    `CREATE TABLE stockMoves (
      id TEXT PRIMARY KEY,
      productId TEXT NOT NULL,
      qty TEXT NOT NULL,
      reason TEXT NOT NULL,
      orderId TEXT,
      createdAt TEXT NOT NULL
    )`,
    'CREATE INDEX stockMovesByProduct ON stockMoves (productId)',

    `CREATE TABLE clients (
      id TEXT PRIMARY KEY,
      externalId TEXT,
      name TEXT NOT NULL,
      taxId TEXT,
      address TEXT,
      lat REAL,
      lng REAL,
      phone TEXT,
      note TEXT,
      debt TEXT NOT NULL,
      overdueDebt TEXT NOT NULL,
      syncState TEXT NOT NULL,
      errorText TEXT,
      archived INTEGER NOT NULL,
      searchText TEXT NOT NULL,
      updatedAt TEXT,
      revision INTEGER NOT NULL
    )`,
    'CREATE INDEX clientsBySearchText ON clients (archived, searchText)',

    // An order is read and written whole, so its lines are one JSON column.
    `CREATE TABLE orders (
      id TEXT PRIMARY KEY,
      repId TEXT NOT NULL,
      clientId TEXT,
      version INTEGER NOT NULL,
      number TEXT,
      temporaryNumber TEXT,
      date TEXT NOT NULL,
      deliveryDate TEXT,
      comment TEXT,
      status TEXT NOT NULL,
      externalDocNo TEXT,
      externalTotal TEXT,
      errorCode TEXT,
      errorText TEXT,
      cancelRequested INTEGER NOT NULL,
      total TEXT NOT NULL,
      totalCents INTEGER NOT NULL,
      searchText TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      revision INTEGER NOT NULL,
      serverVersion INTEGER,
      isModified INTEGER NOT NULL,
      mayExistOnServer INTEGER NOT NULL,
      lines TEXT NOT NULL
    )`,
    // Covers the filters of the order list and the sales totals.
    'CREATE INDEX ordersByDate ON orders (date, createdAt, repId, status, totalCents, clientId, searchText)',
    // Covers the status counts, with or without a search.
    'CREATE INDEX ordersByStatus ON orders (status, date, createdAt, repId, clientId, searchText)',
    'CREATE INDEX ordersByClient ON orders (clientId, date, createdAt)',
    'CREATE INDEX unsettledOrders ON orders (id) WHERE isModified = 1 OR cancelRequested = 1',

    `CREATE TABLE routes (
      id TEXT PRIMARY KEY,
      repId TEXT NOT NULL,
      date TEXT NOT NULL,
      createdBy TEXT,
      revision INTEGER NOT NULL,
      UNIQUE (date, repId)
    )`,
    `CREATE TABLE routeStops (
      id TEXT NOT NULL,
      routeId TEXT NOT NULL,
      repId TEXT NOT NULL,
      date TEXT NOT NULL,
      clientId TEXT NOT NULL,
      position INTEGER NOT NULL,
      status TEXT NOT NULL,
      checkInAt TEXT,
      lat REAL,
      lng REAL,
      skipReason TEXT
    )`,
    'CREATE INDEX routeStopsByDate ON routeStops (date, repId, status)',
    "CREATE INDEX visitsByRep ON routeStops (repId, checkInAt) WHERE status = 'visited'",

    `CREATE TABLE plans (
      id TEXT PRIMARY KEY,
      repId TEXT NOT NULL,
      month TEXT NOT NULL,
      targetSum TEXT NOT NULL,
      targetVisits INTEGER NOT NULL,
      revision INTEGER NOT NULL,
      UNIQUE (month, repId)
    )`,

    `CREATE TABLE outbox (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      type TEXT NOT NULL,
      recordId TEXT NOT NULL,
      payload TEXT NOT NULL,
      serverErrorCount INTEGER NOT NULL,
      errorCode TEXT,
      errorText TEXT
    )`,
    'CREATE INDEX outboxByRecord ON outbox (recordId)',

    `CREATE TABLE notices (
      id TEXT PRIMARY KEY,
      type TEXT NOT NULL,
      orderNumber TEXT,
      draftId TEXT
    )`,
  ],
];
