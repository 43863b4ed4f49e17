model Media {
  id          String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  ownerId     String    @db.Uuid
  visibility  String
  viewerIds   String[]  @default([]) @db.Uuid
  createdAt   DateTime  @db.Timestamptz
  unusedSince DateTime? @db.Timestamptz

  @@map("media")
}

model PhotoSweep {
  id      Boolean  @id @default(true)
  ownerId String?  @db.Uuid
  movedAt DateTime @db.Timestamptz

  @@map("photo_sweep")
}
