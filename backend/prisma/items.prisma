model Item {
  id                 String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  storeId            String    @db.Uuid
  title              String
  description        String    @default("")
  photos             String[]
  pendingPhotos      Int       @default(0)
  category           String
  brand              String?
  model              String?
  brandKey           String?
  modelKey           String?
  conditionGrade     String?
  weightLimitKg      Float?
  ageBand            String
  oldestAgeBand      String?
  tags               String[]  @default([])
  currency           String
  pricePerDayCents   Int
  pricePerWeekCents  Int?
  pricePerMonthCents Int?
  minDays            Int       @default(1)
  turnaroundDays     Int       @default(0)
  depositCents       Int       @default(0)
  conditions         String    @default("")
  deliveryOffered    Boolean   @default(false)
  deliveryFeeCents   Int       @default(0)
  salePriceCents     Int?
  creditDays         Int       @default(7)
  newPriceCents      Int?
  expiresOn          DateTime? @db.Date
  safetyConfirmed    Boolean   @default(false)
  noCrashConfirmed   Boolean   @default(false)
  dueBackOn          DateTime? @db.Date
  status             String    @default("active")
  createdAt          DateTime  @db.Timestamptz
  searchText         String?
  area               Int

  @@map("items")
}
