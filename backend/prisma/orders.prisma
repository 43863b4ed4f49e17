model Order {
  id                    String    @id @db.Uuid
  seq                   BigInt    @default(autoincrement())
  customerId            String    @db.Uuid
  providerId            String    @db.Uuid
  storeId               String    @db.Uuid
  paymentIntentId       String    @unique @db.Uuid
  status                String
  start                 DateTime  @db.Date
  end                   DateTime  @db.Date
  itemIds               String[]  @db.Uuid
  trial                 Boolean
  lines                 Json
  storeName             String
  currency              String
  timeZone              String
  handoverTime          String
  deliveryFeeCents      BigInt
  delivery              Json?
  pickupWindow          String
  note                  String
  rentalCents           BigInt
  deliveryCents         BigInt
  serviceFeeCents       BigInt
  totalCents            BigInt
  depositCents          BigInt
  earningsCents         BigInt
  deliveryDiscountCents BigInt
  money                 Json
  pending               Json?
  retryAt               DateTime? @db.Timestamptz
  retries               Int       @default(0)
  change                Json?
  problem               Json?
  returnReport          Json?
  rejection             Json?
  cancelledBy           String?
  offered               Boolean
  overdueWaived         Boolean
  returnedOn            DateTime? @db.Date
  reminded              Json
  requestIds            String[]
  createdAt             DateTime  @db.Timestamptz
  updatedAt             DateTime  @db.Timestamptz
  expiresAt             DateTime  @db.Timestamptz
  cancelBy              DateTime  @db.Timestamptz
  answeredAt            DateTime? @db.Timestamptz
  returnedAt            DateTime? @db.Timestamptz
  closedAt              DateTime? @db.Timestamptz

  @@map("orders")
}

model OrderEvent {
  seq     BigInt   @default(autoincrement())
  orderId String   @db.Uuid
  kind    String
  actor   String
  text    String
  note    String?
  photos  String[]
  at      DateTime @db.Timestamptz

  @@id([orderId, seq])
  @@map("order_events")
}

model DamageReport {
  id         String   @id @db.Uuid
  orderId    String   @unique @db.Uuid
  lost       Boolean
  note       String
  photos     String[]
  claimCents BigInt
  awardCents BigInt?
  answer     Json?
  withdrawn  Boolean
  status     String
  createdAt  DateTime @db.Timestamptz

  @@map("damage_reports")
}
