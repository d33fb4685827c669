-- Stored motion of format 1 can no longer be read. A worker measures it again when a publish or a video needs it.
UPDATE spins SET motion_bundle = NULL WHERE motion_bundle IS NOT NULL;
