model PaymentIntent {
  id            String @id @db.Uuid
  customerId    String @db.Uuid
  quoteId       String
  amountCents   BigInt
  currency      String
  card          String
  authorisation Json?
  status        String @default("open")

  @@map("payment_intents")
}
