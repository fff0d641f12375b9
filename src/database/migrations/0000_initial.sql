CREATE TABLE `alert_cursors` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`cursor_scope` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `alert_preferences` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`transport` text NOT NULL,
	`ntfy_url` text NOT NULL,
	`ntfy_topic` text NOT NULL,
	`secret_ref` text,
	`events` text NOT NULL,
	`thresholds` text NOT NULL,
	`is_digest_enabled` integer NOT NULL,
	`digest_time` text NOT NULL,
	`updated_at_ms` integer NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `alert_watch_states` (
	`service_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	FOREIGN KEY (`service_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `alerts` (
	`profile_id` text NOT NULL,
	`id` text NOT NULL,
	`alert` text NOT NULL,
	`occurred_at_ms` integer NOT NULL,
	`status` text DEFAULT 'unread' NOT NULL,
	PRIMARY KEY(`profile_id`, `id`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `alerts_occurred_at` ON `alerts` (`profile_id`,`occurred_at_ms`);--> statement-breakpoint
CREATE TABLE `relay_subscriptions` (
	`relay_service_id` text PRIMARY KEY NOT NULL,
	`shared_service_ids` text NOT NULL,
	`watched_service_ids` text NOT NULL,
	`version` text,
	FOREIGN KEY (`relay_service_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `cached_queries` (
	`service_id` text NOT NULL,
	`name` text NOT NULL,
	`parameters` text NOT NULL,
	`data` text,
	`model_version` integer NOT NULL,
	`fetched_at_ms` integer NOT NULL,
	PRIMARY KEY(`service_id`, `name`, `parameters`),
	FOREIGN KEY (`service_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `download_progress` (
	`service_id` text NOT NULL,
	`download_id` text NOT NULL,
	`progress` real NOT NULL,
	`last_progress_at_ms` integer,
	PRIMARY KEY(`service_id`, `download_id`),
	FOREIGN KEY (`service_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `family_members` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`name` text NOT NULL,
	`accounts` text NOT NULL,
	`secret_ref` text,
	`created_at_ms` integer NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `family_setups` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`allowed_service_ids` text NOT NULL,
	`requires_approval` integer NOT NULL,
	`secret_ref` text,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `findings` (
	`id` text PRIMARY KEY NOT NULL,
	`service_id` text NOT NULL,
	`manager_id` text,
	`diagnosis` text NOT NULL,
	`status` text NOT NULL,
	`status_changed_at_ms` integer NOT NULL,
	`is_reviewed` integer NOT NULL,
	`failure` text,
	FOREIGN KEY (`service_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`manager_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `host_keys` (
	`service_id` text PRIMARY KEY NOT NULL,
	`pinned_key` text NOT NULL,
	`changed_key` text,
	FOREIGN KEY (`service_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `index_entries` (
	`service_id` text NOT NULL,
	`viewer_id` text NOT NULL,
	`item_id` text NOT NULL,
	`entry` text NOT NULL,
	`media_type` text GENERATED ALWAYS AS (entry ->> 'mediaType') STORED,
	`year` integer GENERATED ALWAYS AS (entry ->> 'year') STORED,
	`genres` text GENERATED ALWAYS AS (entry -> 'genres') STORED,
	`file_status` text GENERATED ALWAYS AS (entry ->> 'fileStatus') STORED,
	`tmdb_id` integer GENERATED ALWAYS AS (entry ->> 'tmdbId') STORED,
	`tvdb_id` integer GENERATED ALWAYS AS (entry ->> 'tvdbId') STORED,
	`imdb_id` text GENERATED ALWAYS AS (entry ->> 'imdbId') VIRTUAL,
	`search_text` text GENERATED ALWAYS AS (entry ->> 'searchText') VIRTUAL,
	PRIMARY KEY(`service_id`, `viewer_id`, `item_id`),
	FOREIGN KEY (`service_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `index_entries_tmdb_id` ON `index_entries` (`tmdb_id`);--> statement-breakpoint
CREATE INDEX `index_entries_tvdb_id` ON `index_entries` (`tvdb_id`);--> statement-breakpoint
CREATE INDEX `index_entries_imdb_id` ON `index_entries` (`imdb_id`);--> statement-breakpoint
CREATE INDEX `index_entries_search_text` ON `index_entries` (`service_id`,`viewer_id`,`search_text`);--> statement-breakpoint
CREATE TABLE `home_networks` (
	`profile_id` text NOT NULL,
	`name` text NOT NULL,
	PRIMARY KEY(`profile_id`, `name`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`is_sample` integer NOT NULL,
	`created_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `routing_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`position` integer NOT NULL,
	`name` text NOT NULL,
	`media_type` text NOT NULL,
	`genre_id` text,
	`language` text,
	`min_year` integer,
	`service_id` text NOT NULL,
	`server_id` integer NOT NULL,
	`quality_profile_id` integer,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `saved_commands` (
	`id` text PRIMARY KEY NOT NULL,
	`service_id` text NOT NULL,
	`position` integer NOT NULL,
	`name` text NOT NULL,
	`command` text NOT NULL,
	FOREIGN KEY (`service_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `services` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`addresses` text NOT NULL,
	`auth_kind` text NOT NULL,
	`secret_ref` text NOT NULL,
	`instance_id` text,
	`viewer_id` text,
	`refusals_by_route` text DEFAULT '{}' NOT NULL,
	`last_ok_at_ms` integer,
	`created_at_ms` integer NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `watch_states` (
	`service_id` text NOT NULL,
	`viewer_id` text NOT NULL,
	`item_id` text NOT NULL,
	`position_sec` real NOT NULL,
	`duration_sec` real,
	PRIMARY KEY(`service_id`, `viewer_id`, `item_id`),
	FOREIGN KEY (`service_id`) REFERENCES `services`(`id`) ON UPDATE no action ON DELETE cascade
);
