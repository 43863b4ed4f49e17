model StoredValue {
  name  String @id
  value String

  @@map("stored_values")
}

model Deadline {
  kind        String
  subjectId   String    @db.Uuid
  dueAt       DateTime  @db.Timestamptz
  leasedUntil DateTime? @db.Timestamptz

  @@id([kind, subjectId])
  @@map("deadlines")
}

model IdempotencyKey {
  userId      String   @db.Uuid
  key         String
  fingerprint String
  answer      Json?
  startedAt   DateTime @default(now()) @db.Timestamptz

  @@id([userId, key])
  @@map("idempotency_keys")
}

model Listener {
  pid Int @id

  @@map("listeners")
}
