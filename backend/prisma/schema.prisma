// The SQL in migrations/ builds the database; a test holds these files to it.
generator client {
  provider        = "prisma-client-js"
  output          = "../generated/prisma"
  // Takes 40 MB less memory, and no hot path waits for its query compiler.
  compilerBuild   = "small"
  previewFeatures = ["relationJoins"]
}

datasource db {
  provider = "postgresql"
}
