model Conversation {
  id             String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  customerId     String    @db.Uuid
  providerId     String    @db.Uuid
  storeId        String    @db.Uuid
  orderId        String?   @db.Uuid
  lastSeq        Int       @default(0)
  lastMessageAt  DateTime? @db.Timestamptz
  activity       BigInt?
  customerUnread Int       @default(0)
  providerUnread Int       @default(0)

  @@unique([customerId, storeId])
  @@map("conversations")
}

model Message {
  conversationId String   @db.Uuid
  seq            Int
  id             String   @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  senderId       String   @db.Uuid
  clientId       String
  text           String?
  photoUrl       String?
  createdAt      DateTime @db.Timestamptz

  @@id([conversationId, seq])
  @@unique([senderId, conversationId, clientId])
  @@map("messages")
}
