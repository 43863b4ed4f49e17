model Review {
  id         String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  seq        BigInt   @default(autoincrement())
  orderId    String   @unique @db.Uuid
  customerId String?  @db.Uuid
  storeId    String   @db.Uuid
  stars      Int
  comment    String   @default("")
  createdAt  DateTime @db.Timestamptz

  @@map("reviews")
}

model CommunityTotal {
  subject          String
  currency         String
  completedRentals Int
  savedCents       BigInt

  @@id([subject, currency])
  @@map("community_totals")
}
