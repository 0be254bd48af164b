-- A replay rewrites most rows of a page. Free space keeps the new versions on that page, which
-- avoids index updates and shortens the time for which the replay holds the ratings lock.
ALTER TABLE game_ratings SET (fillfactor = 50);
