model Session {
  id        String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  userId    String   @db.Uuid
  expiresAt DateTime @db.Timestamptz

  @@map("sessions")
}

model RateCount {
  key    String
  endsAt DateTime @db.Timestamptz
  hits   Int

  @@id([key, endsAt])
  @@map("rate_counts")
}
