model SandboxPayment {
  id            String   @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  key           String   @unique
  reference     String
  customerId    String
  card          String
  kind          String
  currency      String
  declined      Boolean
  heldCents     BigInt
  chargedCents  BigInt
  refundedCents BigInt   @default(0)
  appliedKeys   String[] @default([])
  expiresAt     DateTime @db.Timestamptz

  @@map("sandbox_payments")
}

model SandboxAccount {
  id        String  @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  key       String  @unique
  linkToken String  @unique @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  returnUrl String?
  ready     Boolean @default(false)

  @@map("sandbox_accounts")
}

model SandboxPayout {
  key         String @id
  reference   String
  accountId   String @db.Uuid
  amountCents BigInt
  currency    String

  @@map("sandbox_payouts")
}
