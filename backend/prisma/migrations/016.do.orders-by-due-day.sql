CREATE INDEX orders_upcoming_of_customer ON orders ("customerId", start, seq)
  WHERE status IN ('requested', 'accepted');
CREATE INDEX orders_upcoming_of_store ON orders ("storeId", start, seq)
  WHERE status IN ('requested', 'accepted');
CREATE INDEX orders_active_of_customer ON orders ("customerId", "end", seq)
  WHERE status IN ('active', 'returned');
CREATE INDEX orders_active_of_store ON orders ("storeId", "end", seq)
  WHERE status IN ('active', 'returned');
