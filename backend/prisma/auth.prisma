model Session {
  id        String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  userId    String   @db.Uuid
  expiresAt DateTime @db.Timestamptz

  @@map("sessions")
}

model RateCount {
  key    String   @id
  endsAt DateTime @db.Timestamptz
  hits   Int

  @@map("rate_counts")
}
