-- Holds the invariant "at most one active game per player in a session". The key is checked at
-- commit, so one transaction can swap players between two games.
CREATE TABLE active_players (
  session_id uuid NOT NULL,
  user_id uuid NOT NULL,
  game_id uuid NOT NULL REFERENCES games (id) ON DELETE CASCADE,
  CONSTRAINT active_players_one_game_per_player
    PRIMARY KEY (session_id, user_id) DEFERRABLE INITIALLY DEFERRED
);
--> statement-breakpoint
CREATE INDEX active_players_game_id_index ON active_players (game_id);
--> statement-breakpoint
CREATE FUNCTION sync_active_players() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM active_players WHERE game_id = NEW.id;
  IF NEW.court IS NOT NULL AND NEW.status IN ('queued', 'onCourt') THEN
    INSERT INTO active_players (session_id, user_id, game_id)
    SELECT NEW.session_id, unnest(NEW.side_a || NEW.side_b), NEW.id;
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER games_sync_active_players
AFTER INSERT OR UPDATE OF court, status, side_a, side_b ON games
FOR EACH ROW EXECUTE FUNCTION sync_active_players();
