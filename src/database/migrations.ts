const CREATE_VERSION_1 = `
CREATE TABLE identity (
  installId TEXT PRIMARY KEY,
  displayName TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE contacts (
  installId TEXT PRIMARY KEY,
  displayName TEXT NOT NULL,
  known INTEGER NOT NULL DEFAULT 0,
  blocked INTEGER NOT NULL DEFAULT 0,
  autoReconnect INTEGER NOT NULL DEFAULT 1,
  lastSeenAt INTEGER,
  sharedGroupName TEXT
) STRICT, WITHOUT ROWID;

CREATE TABLE chats (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL,
  peerId TEXT,
  name TEXT,
  description TEXT NOT NULL DEFAULT '',
  adminId TEXT,
  revision INTEGER,
  membership TEXT NOT NULL DEFAULT 'active',
  locked INTEGER NOT NULL DEFAULT 0,
  hidden INTEGER NOT NULL DEFAULT 0,
  draftText TEXT NOT NULL DEFAULT '',
  draftReplyToId TEXT,
  lastActivityAt INTEGER NOT NULL,
  activityOrder INTEGER NOT NULL
) STRICT;
CREATE INDEX chats_by_activity ON chats (activityOrder);

CREATE TABLE memberships (
  chatId TEXT NOT NULL REFERENCES chats (id),
  memberId TEXT NOT NULL,
  joinedAt INTEGER NOT NULL,
  PRIMARY KEY (chatId, memberId)
) STRICT, WITHOUT ROWID;

CREATE TABLE ended_memberships (
  chatId TEXT NOT NULL REFERENCES chats (id),
  memberId TEXT NOT NULL,
  joinedAt INTEGER NOT NULL,
  PRIMARY KEY (chatId, memberId, joinedAt)
) STRICT, WITHOUT ROWID;

CREATE VIEW active_memberships AS
  SELECT * FROM memberships WHERE NOT EXISTS (
    SELECT 1 FROM ended_memberships AS ended
    WHERE ended.chatId = memberships.chatId
      AND ended.memberId = memberships.memberId
      AND ended.joinedAt = memberships.joinedAt
  );

CREATE TABLE messages (
  sequenceNumber INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  chatId TEXT NOT NULL REFERENCES chats (id),
  senderId TEXT NOT NULL,
  kind TEXT NOT NULL,
  sentAt INTEGER NOT NULL,
  receivedAt INTEGER NOT NULL,
  editedAt INTEGER,
  replyToId TEXT,
  forwarded INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  unread INTEGER NOT NULL,
  systemEvent TEXT,
  text TEXT
) STRICT;
CREATE INDEX messages_by_chat ON messages (chatId);
CREATE INDEX unread_messages_by_chat ON messages (chatId) WHERE unread = 1;

CREATE TABLE message_search (
  sequenceNumber INTEGER PRIMARY KEY REFERENCES messages (sequenceNumber) ON DELETE CASCADE,
  foldedText TEXT NOT NULL
) STRICT;

CREATE TABLE attachments (
  messageId TEXT PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
  localPath TEXT NOT NULL,
  metadata TEXT NOT NULL,
  complete INTEGER NOT NULL,
  failure TEXT
) STRICT;
CREATE INDEX incomplete_attachments ON attachments (failure) WHERE NOT complete;

CREATE TABLE polls (
  messageId TEXT PRIMARY KEY REFERENCES messages (id) ON DELETE CASCADE,
  definition TEXT NOT NULL
) STRICT;

-- Votes, reactions and pins can arrive before their message, so they have no foreign key to it.
CREATE TABLE votes (
  chatId TEXT NOT NULL,
  messageId TEXT NOT NULL,
  voterId TEXT NOT NULL,
  optionIds TEXT NOT NULL,
  PRIMARY KEY (chatId, messageId, voterId)
) STRICT, WITHOUT ROWID;

CREATE TABLE reactions (
  chatId TEXT NOT NULL,
  messageId TEXT NOT NULL,
  userId TEXT NOT NULL,
  emoji TEXT NOT NULL,
  PRIMARY KEY (chatId, messageId, userId)
) STRICT, WITHOUT ROWID;

CREATE TABLE pins (
  chatId TEXT NOT NULL,
  messageId TEXT NOT NULL,
  pinned INTEGER NOT NULL,
  counter INTEGER NOT NULL,
  senderId TEXT NOT NULL,
  PRIMARY KEY (chatId, messageId)
) STRICT, WITHOUT ROWID;

CREATE TABLE receipts (
  messageId TEXT NOT NULL REFERENCES messages (id) ON DELETE CASCADE,
  userId TEXT NOT NULL,
  chatId TEXT NOT NULL,
  status TEXT NOT NULL DEFAULT 'queued',
  counted INTEGER NOT NULL DEFAULT 1,
  sentAt INTEGER,
  deliveredAt INTEGER,
  readAt INTEGER,
  PRIMARY KEY (messageId, userId)
) STRICT, WITHOUT ROWID;
CREATE INDEX receipts_by_status ON receipts (status, chatId);

CREATE TABLE outbox_items (
  sequenceNumber INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL,
  recipientId TEXT NOT NULL,
  chatId TEXT NOT NULL,
  messageId TEXT,
  type TEXT NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0,
  byteOffset INTEGER NOT NULL DEFAULT 0,
  createdAt INTEGER NOT NULL,
  envelope TEXT NOT NULL,
  UNIQUE (id, recipientId)
) STRICT;
CREATE INDEX outbox_items_by_recipient ON outbox_items (recipientId);
CREATE INDEX outbox_items_by_message ON outbox_items (messageId);

CREATE TABLE received_envelopes (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE deferred_envelopes (
  sequenceNumber INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  chatId TEXT NOT NULL,
  senderId TEXT NOT NULL,
  messageId TEXT,
  byteLength INTEGER NOT NULL,
  envelope TEXT NOT NULL
) STRICT;
CREATE INDEX deferred_envelopes_by_chat ON deferred_envelopes (chatId, messageId);
CREATE INDEX deferred_envelopes_by_sender ON deferred_envelopes (senderId, byteLength);

CREATE TABLE pending_file_deletions (localPath TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
`;

/** The entry at index N upgrades `user_version` N to N + 1. Append only: a released entry never changes. */
export const MIGRATIONS: readonly string[] = [CREATE_VERSION_1];

export const SCHEMA_VERSION = MIGRATIONS.length;
