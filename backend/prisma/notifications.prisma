model Notification {
  id        String    @id @db.Uuid
  seq       BigInt    @default(autoincrement())
  userId    String    @db.Uuid
  kind      String
  title     String
  body      String
  link      Json?
  readAt    DateTime? @db.Timestamptz
  createdAt DateTime  @db.Timestamptz

  @@map("notifications")
}

model PushToken {
  sessionId String @id @db.Uuid
  token     String @unique
  platform  String

  @@map("push_tokens")
}

