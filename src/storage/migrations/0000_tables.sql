CREATE TABLE `downloads` (
	`episode_id` integer PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`is_automatic` integer DEFAULT false NOT NULL,
	`was_unplayed` integer DEFAULT false NOT NULL,
	`local_path` text,
	`downloaded_bytes` integer DEFAULT 0 NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`error_code` text,
	`requested_at` integer NOT NULL,
	FOREIGN KEY (`episode_id`) REFERENCES `episodes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `episode_key_aliases` (
	`alias_key` text PRIMARY KEY NOT NULL,
	`episode_id` integer NOT NULL,
	FOREIGN KEY (`episode_id`) REFERENCES `episodes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `episode_key_aliases_episode` ON `episode_key_aliases` (`episode_id`);--> statement-breakpoint
CREATE TABLE `episodes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`podcast_id` text NOT NULL,
	`episode_key` text NOT NULL,
	`source_id` text NOT NULL,
	`content_hash` text,
	`title` text NOT NULL,
	`published_at` integer NOT NULL,
	`duration_sec` integer,
	`measured_duration_sec` integer,
	`audio_url` text NOT NULL,
	`audio_type` text,
	`audio_bytes` integer,
	`is_new` integer DEFAULT false NOT NULL,
	`is_auto_download_pending` integer DEFAULT false NOT NULL,
	`is_auto_queue_pending` integer DEFAULT false NOT NULL,
	`artwork_url` text,
	`website_url` text,
	`chapters_url` text,
	`transcript_url` text,
	`transcript_type` text,
	`chapters` text,
	`notes` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`podcast_id`) REFERENCES `podcasts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `episodes_episode_key` ON `episodes` (`episode_key`);--> statement-breakpoint
CREATE INDEX `episodes_podcast` ON `episodes` (`podcast_id`,`published_at`);--> statement-breakpoint
CREATE INDEX `episodes_new` ON `episodes` (`published_at`) WHERE is_new = 1;--> statement-breakpoint
CREATE INDEX `episodes_unspaced_title` ON `episodes` (`published_at`,`title`) WHERE title glob '*[฀-໿぀-鿿]*';--> statement-breakpoint
CREATE INDEX `episodes_auto_download` ON `episodes` (`id`) WHERE is_auto_download_pending = 1;--> statement-breakpoint
CREATE INDEX `episodes_auto_queue` ON `episodes` (`id`) WHERE is_auto_queue_pending = 1;--> statement-breakpoint
CREATE TABLE `key_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`kind` text NOT NULL,
	`record_key` text NOT NULL,
	`is_rejected` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`kind`, `record_key`)
);
--> statement-breakpoint
CREATE TABLE `podcasts` (
	`id` text PRIMARY KEY NOT NULL,
	`feed_key` text NOT NULL,
	`feed_url` text NOT NULL,
	`normalized_url` text NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`author` text DEFAULT '' NOT NULL,
	`artwork_url` text,
	`artwork_path` text,
	`subscribed` integer DEFAULT false NOT NULL,
	`subscribed_at` integer,
	`episode_count` integer DEFAULT 0 NOT NULL,
	`played_count` integer DEFAULT 0 NOT NULL,
	`latest_published_at` integer,
	`auto_download` integer DEFAULT false NOT NULL,
	`download_limit` integer,
	`auto_queue` integer DEFAULT false NOT NULL,
	`speed` real,
	`skip_intro_sec` integer DEFAULT 0 NOT NULL,
	`skip_outro_sec` integer DEFAULT 0 NOT NULL,
	`is_oldest_first` integer DEFAULT false NOT NULL,
	`last_refreshed_at` integer,
	`last_attempt_at` integer,
	`refresh_error_code` text,
	`etag` text,
	`last_modified` text,
	`redirected_url` text,
	`next_page_url` text,
	`credentials_key` text,
	`category` text,
	`website_url` text,
	`description` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `podcasts_normalized_url` ON `podcasts` (`normalized_url`);--> statement-breakpoint
CREATE TABLE `positions` (
	`episode_key` text PRIMARY KEY NOT NULL,
	`position_sec` integer DEFAULT 0 NOT NULL,
	`played` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`is_remote` integer DEFAULT false NOT NULL,
	`listened_at` integer
);
--> statement-breakpoint
CREATE INDEX `positions_in_progress` ON `positions` (`updated_at`) WHERE played = 0 and position_sec > 0;--> statement-breakpoint
CREATE INDEX `positions_listened_at` ON `positions` (`listened_at`);--> statement-breakpoint
CREATE TABLE `queue_items` (
	`episode_id` integer PRIMARY KEY NOT NULL,
	`sort_order` real NOT NULL,
	`is_replay` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`episode_id`) REFERENCES `episodes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `stale_car_lists` (
	`list_id` text PRIMARY KEY NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `subscriptions` (
	`feed_key` text PRIMARY KEY NOT NULL,
	`podcast_id` text NOT NULL,
	`feed_url` text NOT NULL,
	`subscribed` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`podcast_id`) REFERENCES `podcasts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `subscriptions_podcast` ON `subscriptions` (`podcast_id`);