-- A family and a store share one conversation, whichever order it is about.
CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  "customerId" uuid NOT NULL REFERENCES users,
  "providerId" uuid NOT NULL REFERENCES users,
  "storeId" uuid NOT NULL REFERENCES stores,
  "orderId" uuid REFERENCES orders,
  -- The number of its newest message. Taking the next one puts senders in a queue.
  "lastSeq" integer NOT NULL DEFAULT 0,
  "lastMessageAt" timestamptz,
  -- Orders conversations by last message, even while the clock stands still.
  activity bigint,
  "customerUnread" integer NOT NULL DEFAULT 0,
  "providerUnread" integer NOT NULL DEFAULT 0,
  UNIQUE ("customerId", "storeId")
);
CREATE INDEX conversations_of_provider ON conversations ("providerId");
CREATE SEQUENCE conversation_activity;

CREATE TABLE messages (
  "conversationId" uuid NOT NULL REFERENCES conversations,
  seq integer NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  "senderId" uuid NOT NULL REFERENCES users,
  "clientId" text NOT NULL,
  text text,
  "photoUrl" text,
  "createdAt" timestamptz NOT NULL,
  PRIMARY KEY ("conversationId", seq),
  UNIQUE ("senderId", "conversationId", "clientId")
);
