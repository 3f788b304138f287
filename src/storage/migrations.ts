/**
 * The device's schema. Entry N upgrades `PRAGMA user_version` from N to N + 1. A released entry never
 * changes, and no entry may drop rows of `mutations`, the only copy of changes made offline.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE mutations (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    payload TEXT NOT NULL,
    occurred_at TEXT NOT NULL,
    collection TEXT NOT NULL,
    record_id TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('queued', 'acknowledged', 'rejected', 'failed')),
    error_code TEXT,
    failure_count INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX mutations_by_record ON mutations (record_id);

  -- visible_json is NULL while the record has no mutations, and server_json until the server has it.
  CREATE TABLE records (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    server_json TEXT,
    visible_json TEXT,
    sync_state TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  );

  -- The server orders one device's edits by its queue, and different devices' edits by time.
  CREATE TABLE device (id TEXT NOT NULL);
  INSERT INTO device VALUES (lower(hex(randomblob(16))));

  CREATE TABLE sync_values (name TEXT PRIMARY KEY, json TEXT NOT NULL);

  CREATE TABLE order_index (
    id TEXT PRIMARY KEY,
    customer_id TEXT NOT NULL,
    number INTEGER,
    tracking_token TEXT NOT NULL,
    item_codes TEXT NOT NULL,
    module TEXT NOT NULL,
    stage TEXT NOT NULL,
    driver_id TEXT,
    due_date TEXT,
    is_ready INTEGER NOT NULL,
    is_to_return INTEGER NOT NULL,
    is_opening_balance INTEGER NOT NULL,
    pending_balance_kurus INTEGER NOT NULL,
    created_at_ms INTEGER NOT NULL
  );
  CREATE INDEX order_index_by_module ON order_index (module, created_at_ms);
  CREATE INDEX order_index_by_stage ON order_index (stage, module, created_at_ms);
  CREATE INDEX order_index_by_customer ON order_index (customer_id, created_at_ms);
  CREATE INDEX order_index_by_number ON order_index (number);
  CREATE INDEX order_index_by_token ON order_index (tracking_token);
  CREATE INDEX order_index_to_return ON order_index (module) WHERE is_to_return;

  CREATE TABLE customer_index (
    id TEXT PRIMARY KEY,
    search_text TEXT NOT NULL,
    is_listed INTEGER NOT NULL,
    address_search_text TEXT NOT NULL,
    neighbourhood TEXT,
    lat REAL,
    lng REAL
  );
  CREATE INDEX customer_index_by_neighbourhood ON customer_index (neighbourhood);
  CREATE INDEX customer_index_by_name ON customer_index (is_listed, search_text);

  CREATE TABLE notification_index (
    id TEXT PRIMARY KEY,
    order_id TEXT NOT NULL,
    is_read INTEGER NOT NULL,
    at_ms INTEGER NOT NULL
  );
  CREATE INDEX notification_index_by_time ON notification_index (at_ms);
  CREATE INDEX notification_index_unread ON notification_index (is_read, order_id);

  CREATE TABLE route_index (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    date TEXT NOT NULL,
    trip_number INTEGER NOT NULL,
    was_started INTEGER NOT NULL
  );
  `,
  `
  -- failure is NULL while the job waits or prints. A job is deleted once it has printed.
  CREATE TABLE print_jobs (id INTEGER PRIMARY KEY AUTOINCREMENT, request TEXT NOT NULL, failure TEXT);
  `,
  `
  -- Captures that wait for upload. Their files are in the MediaFileStore.
  CREATE TABLE media_uploads (id TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE media_capture_target (json TEXT NOT NULL);
  `,
  `
  -- A row exists from before a card is charged until the outcome is known.
  CREATE TABLE card_charges (id TEXT PRIMARY KEY, json TEXT NOT NULL, is_interrupted INTEGER NOT NULL DEFAULT 0);
  `,
  `
  -- Set when the order is assigned to someone else and leaves the device, so that its mutations still name it.
  ALTER TABLE mutations ADD COLUMN removed_order_number INTEGER;
  `,
  `
  -- A delivered order with an undelivered carpet is one to return.
  UPDATE order_index SET is_to_return = 1 WHERE stage = 'delivered' AND module = 'carpet' AND EXISTS (
    SELECT 1 FROM records, json_each(coalesce(visible_json, server_json), '$.items') AS item
    WHERE collection = 'orders' AND records.id = order_index.id
      AND json_extract(item.value, '$.status') IN ('received', 'ready', 'loaded')
  );
  `,
];
