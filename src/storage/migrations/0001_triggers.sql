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
-- Trigrams match inside words, which languages without spaces require.
CREATE VIRTUAL TABLE episode_titles USING fts5(
  title, content = 'episodes', content_rowid = 'id', tokenize = 'trigram remove_diacritics 1'
);
--> statement-breakpoint
CREATE TRIGGER episode_titles_insert AFTER INSERT ON episodes BEGIN
  INSERT INTO episode_titles (rowid, title) VALUES (new.id, new.title);
END;
--> statement-breakpoint
CREATE TRIGGER episode_titles_delete AFTER DELETE ON episodes BEGIN
  INSERT INTO episode_titles (episode_titles, rowid, title) VALUES ('delete', old.id, old.title);
END;
--> statement-breakpoint
CREATE TRIGGER episode_titles_update AFTER UPDATE OF title ON episodes WHEN new.title <> old.title BEGIN
  INSERT INTO episode_titles (episode_titles, rowid, title) VALUES ('delete', old.id, old.title);
  INSERT INTO episode_titles (rowid, title) VALUES (new.id, new.title);
END;
