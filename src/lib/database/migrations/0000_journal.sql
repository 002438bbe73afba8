CREATE TABLE `follow_up_drafts` (
	`entry_id` text NOT NULL,
	`draft_key` text NOT NULL,
	`occurred_at` text NOT NULL,
	`text` text NOT NULL,
	PRIMARY KEY(`entry_id`, `draft_key`),
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entry_terms` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`terms` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `collections` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL,
	`field_updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`entry_id` text PRIMARY KEY NOT NULL,
	`fields` text NOT NULL,
	`saved_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`occurred_at` text NOT NULL,
	`collection_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`last_resurfaced_at` integer,
	`resurface_count` integer DEFAULT 0 NOT NULL,
	`is_resurfacing_disabled` integer DEFAULT false NOT NULL,
	`reminder_date` text,
	`title` text NOT NULL,
	`source_name` text NOT NULL,
	`tags` text NOT NULL,
	`scripture_refs` text NOT NULL,
	`field_updated_at` text NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`collection_id`) REFERENCES `collections`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`deleted_at`,`occurred_at`,`created_at`,`id`,`kind`,`status`,`collection_id`);--> statement-breakpoint
CREATE INDEX `entries_by_collection` ON `entries` (`collection_id`,`deleted_at`,`occurred_at`,`created_at`,`id`,`kind`,`status`);--> statement-breakpoint
CREATE INDEX `entries_by_reminder_date` ON `entries` (`deleted_at`,`is_resurfacing_disabled`,`reminder_date`,`created_at`) WHERE "entries"."reminder_date" is not null;--> statement-breakpoint
CREATE INDEX `entries_by_resurfacing` ON `entries` (`deleted_at`,`is_resurfacing_disabled`,`kind`,`status`,`created_at`,`last_resurfaced_at`,`reminder_date`);--> statement-breakpoint
CREATE INDEX `entries_with_scripture_refs` ON `entries` (`deleted_at`,`scripture_refs`,`id`) WHERE "entries"."scripture_refs" <> '[]';--> statement-breakpoint
CREATE TABLE `entry_tags` (
	`entry_id` text NOT NULL,
	`tag` text NOT NULL,
	`occurred_at` text NOT NULL,
	`created_at` integer NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`collection_id` text,
	PRIMARY KEY(`entry_id`, `tag`),
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entry_tags_by_collection` ON `entry_tags` (`tag`,`collection_id`,`occurred_at`,`created_at`,`entry_id`,`kind`,`status`);--> statement-breakpoint
CREATE INDEX `entry_tags_by_tag` ON `entry_tags` (`tag`,`occurred_at`,`created_at`,`entry_id`,`kind`,`status`,`collection_id`);--> statement-breakpoint
CREATE TABLE `follow_ups` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`kind` text NOT NULL,
	`occurred_at` text NOT NULL,
	`from_status` text,
	`to_status` text,
	`created_at` integer NOT NULL,
	`field_updated_at` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `follow_ups_by_entry` ON `follow_ups` (`entry_id`,`occurred_at`,`created_at`,`kind`);--> statement-breakpoint
CREATE INDEX `follow_ups_by_fulfillment` ON `follow_ups` (`entry_id`,`created_at`,`occurred_at`) WHERE "follow_ups"."to_status" = 'fulfilled';--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`type` text NOT NULL,
	`is_draft` integer NOT NULL,
	`is_imported` integer DEFAULT false NOT NULL,
	`local_path` text NOT NULL,
	`storage_path` text,
	`duration_sec` real,
	`created_at` integer NOT NULL,
	`waveform` text,
	`transcript` text
);
--> statement-breakpoint
CREATE INDEX `media_by_entry` ON `media` (`entry_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `search_documents` (
	`id` integer PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`terms` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `search_documents_entry_id_unique` ON `search_documents` (`entry_id`);--> statement-breakpoint
CREATE TABLE `search_postings` (
	`term` text NOT NULL,
	`document_id` integer NOT NULL,
	PRIMARY KEY(`term`, `document_id`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`ordering_key` text NOT NULL,
	`type` text NOT NULL,
	`payload` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sync_items_by_key` ON `sync_items` (`ordering_key`);--> statement-breakpoint
CREATE TABLE `shares` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`team_id` text NOT NULL,
	`audience` text NOT NULL,
	`shared_at` integer NOT NULL,
	`has_custom_body` integer NOT NULL,
	`follow_up_ids` text NOT NULL,
	`prayer_count` integer DEFAULT 0 NOT NULL,
	`comment_count` integer DEFAULT 0 NOT NULL,
	`snapshot` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shares_by_entry` ON `shares` (`entry_id`);--> statement-breakpoint
CREATE TABLE `team_feeds` (
	`team_id` text PRIMARY KEY NOT NULL,
	`last_read_at` real NOT NULL,
	`shared_entries` text NOT NULL
);
