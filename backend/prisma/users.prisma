model User {
  id          String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  googleSub   String?   @unique
  sandboxName String?   @unique
  displayName String
  photoUrl    String?
  city        String    @default("")
  home        Json?
  pushEnabled Boolean   @default(true)
  createdAt   DateTime  @db.Timestamptz
  deletedAt   DateTime? @db.Timestamptz

  @@map("users")
}
