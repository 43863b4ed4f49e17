model Trial {
  id         String   @id @db.Uuid
  seq        BigInt   @default(autoincrement())
  customerId String   @db.Uuid
  category   String
  question   String
  criteria   Json
  outcome    String?
  createdAt  DateTime @db.Timestamptz

  @@map("trials")
}

model TrialCandidate {
  id          String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq         BigInt    @default(autoincrement())
  trialId     String    @db.Uuid
  orderId     String    @db.Uuid
  itemId      String    @db.Uuid
  decision    String?
  askedForEnd DateTime? @db.Date

  @@unique([orderId, itemId])
  @@map("trial_candidates")
}

model TrialEntry {
  candidateId String   @db.Uuid
  id          String   @db.Uuid
  seq         BigInt   @default(autoincrement())
  criterionId String?  @db.Uuid
  score       Int?
  note        String
  photos      String[]
  writtenAt   DateTime @db.Timestamptz

  @@id([candidateId, id])
  @@map("trial_entries")
}

model Verdict {
  brandKey   String
  modelKey   String
  customerId String   @db.Uuid
  wouldBuy   Boolean
  ageBand    String
  sharedAt   DateTime @db.Timestamptz

  @@id([brandKey, modelKey, customerId])
  @@map("verdicts")
}

