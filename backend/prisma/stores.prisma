model Store {
  id               String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  ownerId          String   @unique @db.Uuid
  name             String
  bio              String   @default("")
  depositPolicy    String   @default("")
  lat              Float
  lng              Float
  address          String
  publicLat        Float
  publicLng        Float
  city             String
  country          String
  currency         String
  timeZone         String
  noticeDays       Int      @default(0)
  handoverTime     String   @default("09:00")
  deliveryRadiusKm Int      @default(10)
  away             Json     @default("[]")
  payoutAccountId  String?
  status           String   @default("draft")
  ratingAvg        Float    @default(0)
  ratingCount      Int      @default(0)
  createdAt        DateTime @db.Timestamptz
  earthPosition    Unsupported("cube")?
  area             Int
  lowestDayCents   Int?
  lowestWeekCents  Int?
  lowestMonthCents Int?

  @@map("stores")
}
