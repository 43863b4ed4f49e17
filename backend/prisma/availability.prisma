model BlockedRange {
  id          String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  itemId      String   @db.Uuid
  start       DateTime @db.Date
  end         DateTime @db.Date
  reason      String
  orderId     String?  @db.Uuid
  provisional Boolean  @default(false)

  @@map("blocked_ranges")
}
