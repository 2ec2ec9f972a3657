CREATE TABLE `device_blocks` (
	`trip_id` text NOT NULL,
	`key_hash` text NOT NULL,
	PRIMARY KEY(`trip_id`, `key_hash`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`key_hash`) REFERENCES `devices`(`key_hash`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`key_hash` text PRIMARY KEY NOT NULL,
	`free_trips_used` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entitlements` (
	`store_transaction_id` text PRIMARY KEY NOT NULL,
	`user_id` text,
	`kind` text NOT NULL,
	`active_until` integer,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `entitlements_user` ON `entitlements` (`user_id`,`active_until`);--> statement-breakpoint
CREATE TABLE `locations` (
	`membership_id` integer PRIMARY KEY NOT NULL,
	`record` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `memberships` (
	`trip_id` text NOT NULL,
	`user_id` text NOT NULL,
	`member_index` integer NOT NULL,
	`display_name` text NOT NULL,
	`role` text NOT NULL,
	`state` text NOT NULL,
	`joined_at` integer NOT NULL,
	`last_spoke_at` integer,
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `memberships_user_trip` ON `memberships` (`user_id`,`trip_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `memberships_trip_member_index` ON `memberships` (`trip_id`,`member_index`);--> statement-breakpoint
CREATE TABLE `message_texts` (
	`id` integer PRIMARY KEY NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text NOT NULL,
	`trip_id` text NOT NULL,
	`seq` integer NOT NULL,
	`membership_id` integer NOT NULL,
	`client_id` text NOT NULL,
	`text_id` integer NOT NULL,
	`sent_at` integer NOT NULL,
	PRIMARY KEY(`trip_id`, `seq`),
	FOREIGN KEY (`membership_id`) REFERENCES `memberships`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`text_id`) REFERENCES `message_texts`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_membership_client` ON `messages` (`membership_id`,`client_id`);--> statement-breakpoint
CREATE TABLE `transmissions` (
	`id` text PRIMARY KEY NOT NULL,
	`membership_id` integer NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`chunk_seq` integer NOT NULL,
	FOREIGN KEY (`membership_id`) REFERENCES `memberships`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `transmissions_membership` ON `transmissions` (`membership_id`);--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	`client_id` text NOT NULL,
	`name` text NOT NULL,
	`code` text NOT NULL,
	`mode` text NOT NULL,
	`destination_name` text,
	`destination_lat` real,
	`destination_lon` real,
	`started_at` integer NOT NULL,
	`closes_at` integer NOT NULL,
	`unlimited_until` integer,
	`closed_at` integer,
	`closed_reason` text,
	`next_member_index` integer DEFAULT 0 NOT NULL,
	`reserved_seq` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `trips_code` ON `trips` (`code`);--> statement-breakpoint
CREATE UNIQUE INDEX `trips_owner_client` ON `trips` (`owner_id`,`client_id`);--> statement-breakpoint
CREATE INDEX `trips_open_closes_at` ON `trips` (`closes_at`) WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX `trips_open_unlimited_until` ON `trips` (`unlimited_until`) WHERE closed_at is null;--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`key_hash` text NOT NULL,
	`auth_kind` text NOT NULL,
	`display_name` text,
	`trip_passes` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`token_salt` text,
	`token_hash` text,
	FOREIGN KEY (`key_hash`) REFERENCES `devices`(`key_hash`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_key_hash` ON `users` (`key_hash`);--> statement-breakpoint
CREATE UNIQUE INDEX `users_token_hash` ON `users` (`token_hash`);