-- Marks each bundle that a row has stopped using. The arguments name the row's bundle columns.
CREATE FUNCTION release_bundles() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was jsonb := to_jsonb(OLD);
  is_now jsonb := to_jsonb(NEW);
BEGIN
  UPDATE bundles SET check_at = greatest(check_at, now())
  WHERE id = ANY (ARRAY(
    SELECT (was ->> name)::uuid FROM unnest(TG_ARGV) AS name WHERE was ->> name IS DISTINCT FROM is_now ->> name
  ));
  RETURN NULL;
END $$;
--> statement-breakpoint
-- The foreign keys decide whether a bundle is still used.
CREATE FUNCTION drop_unused_bundle(bundle uuid) RETURNS boolean LANGUAGE plpgsql SET lock_timeout = '10ms' AS $$
BEGIN
  DELETE FROM bundles WHERE id = bundle;
  RETURN true;
EXCEPTION
  WHEN foreign_key_violation THEN
    UPDATE bundles SET check_at = NULL WHERE id = bundle;
    RETURN false;
  -- A row that uses it is being changed. Waiting could deadlock with that change, so look again later.
  WHEN lock_not_available THEN
    UPDATE bundles SET check_at = now() + interval '2 seconds' WHERE id = bundle;
    RETURN false;
END $$;
--> statement-breakpoint
CREATE TRIGGER release_bundles AFTER DELETE OR UPDATE OF bundle ON backgrounds
FOR EACH ROW EXECUTE FUNCTION release_bundles('bundle');
--> statement-breakpoint
CREATE TRIGGER release_bundles AFTER DELETE OR UPDATE OF bundle ON closeups
FOR EACH ROW EXECUTE FUNCTION release_bundles('bundle');
--> statement-breakpoint
CREATE TRIGGER release_bundles AFTER DELETE OR UPDATE OF photo_bundle, analysis_bundle ON frames
FOR EACH ROW EXECUTE FUNCTION release_bundles('photo_bundle', 'analysis_bundle');
--> statement-breakpoint
CREATE TRIGGER release_bundles AFTER DELETE OR UPDATE OF photo_bundle ON hotspots
FOR EACH ROW EXECUTE FUNCTION release_bundles('photo_bundle');
--> statement-breakpoint
CREATE TRIGGER release_bundles AFTER DELETE OR UPDATE OF import_bundle, picture_bundle ON panoramas
FOR EACH ROW EXECUTE FUNCTION release_bundles('import_bundle', 'picture_bundle');
--> statement-breakpoint
CREATE TRIGGER release_bundles AFTER DELETE OR UPDATE OF bundle ON public_bundles
FOR EACH ROW EXECUTE FUNCTION release_bundles('bundle');
--> statement-breakpoint
CREATE TRIGGER release_bundles AFTER DELETE OR UPDATE OF spin_bundle, output_bundle ON renders
FOR EACH ROW EXECUTE FUNCTION release_bundles('spin_bundle', 'output_bundle');
--> statement-breakpoint
CREATE TRIGGER release_bundles AFTER DELETE OR UPDATE OF background_bundle, pictures_bundle, motion_bundle ON spins
FOR EACH ROW EXECUTE FUNCTION release_bundles('background_bundle', 'pictures_bundle', 'motion_bundle');
