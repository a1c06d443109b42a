-- Per-podcast counters, so that the library grid reads no episode rows.
CREATE TRIGGER episodes_count_insert AFTER INSERT ON episodes BEGIN
  UPDATE podcasts SET
    episode_count = episode_count + 1,
    played_count = played_count + EXISTS (SELECT 1 FROM positions WHERE episode_key = new.episode_key AND played),
    latest_published_at = max(coalesce(latest_published_at, new.published_at), new.published_at)
  WHERE id = new.podcast_id;
END;
--> statement-breakpoint
CREATE TRIGGER episodes_count_delete AFTER DELETE ON episodes BEGIN
  UPDATE podcasts SET
    episode_count = episode_count - 1,
    played_count = played_count - EXISTS (SELECT 1 FROM positions WHERE episode_key = old.episode_key AND played),
    latest_published_at = (SELECT max(published_at) FROM episodes WHERE podcast_id = old.podcast_id)
  WHERE id = old.podcast_id;
END;
--> statement-breakpoint
CREATE TRIGGER episodes_count_update AFTER UPDATE OF podcast_id, episode_key, published_at ON episodes BEGIN
  UPDATE podcasts SET
    episode_count = episode_count - 1,
    played_count = played_count - EXISTS (SELECT 1 FROM positions WHERE episode_key = old.episode_key AND played)
  WHERE id = old.podcast_id;
  UPDATE podcasts SET
    episode_count = episode_count + 1,
    played_count = played_count + EXISTS (SELECT 1 FROM positions WHERE episode_key = new.episode_key AND played),
    latest_published_at = (SELECT max(published_at) FROM episodes WHERE podcast_id = new.podcast_id)
  WHERE id = new.podcast_id;
END;
--> statement-breakpoint
CREATE TRIGGER positions_count_insert AFTER INSERT ON positions WHEN new.played BEGIN
  UPDATE podcasts SET played_count = played_count + 1
  WHERE id = (SELECT podcast_id FROM episodes WHERE episode_key = new.episode_key);
END;
--> statement-breakpoint
CREATE TRIGGER positions_count_delete AFTER DELETE ON positions WHEN old.played BEGIN
  UPDATE podcasts SET played_count = played_count - 1
  WHERE id = (SELECT podcast_id FROM episodes WHERE episode_key = old.episode_key);
END;
--> statement-breakpoint
CREATE TRIGGER positions_count_update AFTER UPDATE OF played ON positions WHEN new.played <> old.played BEGIN
  UPDATE podcasts SET played_count = played_count + new.played - old.played
  WHERE id = (SELECT podcast_id FROM episodes WHERE episode_key = new.episode_key);
END;
--> statement-breakpoint
-- Word indexes for searching the library.
CREATE VIRTUAL TABLE episode_words USING fts5(
  title, podcast_id, content = 'episodes', content_rowid = 'id',
  prefix = '1 2 3', tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M*'"
);
--> statement-breakpoint
CREATE TRIGGER episode_words_insert AFTER INSERT ON episodes BEGIN
  INSERT INTO episode_words (rowid, title, podcast_id) VALUES (new.id, new.title, new.podcast_id);
END;
--> statement-breakpoint
CREATE TRIGGER episode_words_delete AFTER DELETE ON episodes BEGIN
  INSERT INTO episode_words (episode_words, rowid, title, podcast_id) VALUES ('delete', old.id, old.title, old.podcast_id);
END;
--> statement-breakpoint
CREATE TRIGGER episode_words_update AFTER UPDATE OF title, podcast_id ON episodes
WHEN new.title <> old.title OR new.podcast_id <> old.podcast_id BEGIN
  INSERT INTO episode_words (episode_words, rowid, title, podcast_id) VALUES ('delete', old.id, old.title, old.podcast_id);
  INSERT INTO episode_words (rowid, title, podcast_id) VALUES (new.id, new.title, new.podcast_id);
END;
--> statement-breakpoint
CREATE VIRTUAL TABLE podcast_words USING fts5(
  title, id UNINDEXED, tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M*'"
);
--> statement-breakpoint
CREATE TRIGGER podcast_words_insert AFTER INSERT ON podcasts BEGIN
  INSERT INTO podcast_words (title, id) VALUES (new.title || ' ' || new.author, new.id);
END;
--> statement-breakpoint
CREATE TRIGGER podcast_words_delete AFTER DELETE ON podcasts BEGIN
  DELETE FROM podcast_words WHERE id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER podcast_words_update AFTER UPDATE OF title, author ON podcasts
WHEN new.title <> old.title OR new.author <> old.author BEGIN
  UPDATE podcast_words SET title = new.title || ' ' || new.author WHERE id = new.id;
END;
--> statement-breakpoint
-- Marks the car lists that show a changed row, so that only those are rebuilt.
CREATE TRIGGER podcasts_car_insert AFTER INSERT ON podcasts WHEN new.subscribed BEGIN
  INSERT INTO stale_car_lists (list_id) VALUES ('podcast-' || new.id), ('subscriptions')
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER podcasts_car_delete AFTER DELETE ON podcasts BEGIN
  INSERT INTO stale_car_lists (list_id) VALUES ('podcast-' || old.id), ('subscriptions')
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER podcasts_car_update AFTER UPDATE OF subscribed, title, author, artwork_path ON podcasts
WHEN (new.subscribed OR old.subscribed)
  AND (new.subscribed, new.title, new.author, new.artwork_path) IS NOT (old.subscribed, old.title, old.author, old.artwork_path) BEGIN
  INSERT INTO stale_car_lists (list_id) VALUES ('podcast-' || new.id), ('subscriptions')
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER podcasts_car_refresh AFTER UPDATE OF last_refreshed_at, refresh_error_code ON podcasts WHEN new.episode_count = 0 BEGIN
  INSERT INTO stale_car_lists (list_id) VALUES ('podcast-' || new.id)
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER episodes_car_insert AFTER INSERT ON episodes BEGIN
  INSERT INTO stale_car_lists (list_id) VALUES ('podcast-' || new.podcast_id)
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER episodes_car_delete AFTER DELETE ON episodes BEGIN
  INSERT INTO stale_car_lists (list_id) VALUES ('podcast-' || old.podcast_id)
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER episodes_car_update AFTER UPDATE OF podcast_id, episode_key, title, published_at, duration_sec, measured_duration_sec ON episodes BEGIN
  INSERT INTO stale_car_lists (list_id) VALUES ('podcast-' || old.podcast_id), ('podcast-' || new.podcast_id)
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER positions_car_insert AFTER INSERT ON positions BEGIN
  INSERT INTO stale_car_lists (list_id) SELECT 'podcast-' || podcast_id FROM episodes WHERE episode_key = new.episode_key
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER positions_car_delete AFTER DELETE ON positions BEGIN
  INSERT INTO stale_car_lists (list_id) SELECT 'podcast-' || podcast_id FROM episodes WHERE episode_key = old.episode_key
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER positions_car_update AFTER UPDATE OF position_sec, played ON positions BEGIN
  INSERT INTO stale_car_lists (list_id) SELECT 'podcast-' || podcast_id FROM episodes WHERE episode_key = new.episode_key
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER downloads_car_insert AFTER INSERT ON downloads BEGIN
  INSERT INTO stale_car_lists (list_id) SELECT 'podcast-' || podcast_id FROM episodes WHERE id = new.episode_id
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER downloads_car_delete AFTER DELETE ON downloads BEGIN
  INSERT INTO stale_car_lists (list_id) SELECT 'podcast-' || podcast_id FROM episodes WHERE id = old.episode_id
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
--> statement-breakpoint
CREATE TRIGGER downloads_car_update AFTER UPDATE OF state ON downloads BEGIN
  INSERT INTO stale_car_lists (list_id) SELECT 'podcast-' || podcast_id FROM episodes WHERE id = new.episode_id
  ON CONFLICT (list_id) DO UPDATE SET revision = revision + 1;
END;
