-- How often in a row the gateway steps have been tried again. The waits grow with it.
ALTER TABLE orders ADD COLUMN retries integer NOT NULL DEFAULT 0;
