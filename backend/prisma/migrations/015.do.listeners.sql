-- Each running instance's LISTEN connection. A row that outlives its connection tells
-- the other instances that events may have gone unannounced.
CREATE TABLE listeners (
  pid integer PRIMARY KEY
);
