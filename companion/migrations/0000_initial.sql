CREATE TABLE `alert_subscriptions` (
	`device_id` text PRIMARY KEY NOT NULL,
	`subscription` text NOT NULL,
	`watch_states` text NOT NULL,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `alerts` (
	`cursor` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`device_id` text NOT NULL,
	`id` text NOT NULL,
	`title` text NOT NULL,
	`alert` text NOT NULL,
	`stored_at_ms` integer NOT NULL,
	`needs_forwarding` integer NOT NULL,
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `certificates` (
	`id` integer PRIMARY KEY NOT NULL,
	`certificate_pem` text NOT NULL,
	`private_key_pem` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`token_hash` text NOT NULL,
	`permissions` text NOT NULL,
	`paired_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `devices_token_hash_unique` ON `devices` (`token_hash`);--> statement-breakpoint
CREATE TABLE `pairing_tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`permissions` text NOT NULL,
	`expires_at_ms` integer NOT NULL,
	`used_at_ms` integer
);
--> statement-breakpoint
CREATE TABLE `refused_services` (
	`device_id` text NOT NULL,
	`service_id` text NOT NULL,
	PRIMARY KEY(`device_id`, `service_id`),
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sync_blobs` (
	`id` integer PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`etag` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `update_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`container_id` text NOT NULL,
	`container_name` text NOT NULL,
	`image` text NOT NULL,
	`status` text NOT NULL,
	`started_at_ms` integer NOT NULL,
	`finished_at_ms` integer,
	`error_message` text,
	`restore_point` text,
	`new_container_id` text
);
--> statement-breakpoint
CREATE TABLE `webhooks` (
	`service_url` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`password` text NOT NULL
);
