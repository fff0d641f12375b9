CREATE TABLE `refused_services` (
	`device_id` text NOT NULL,
	`service_id` text NOT NULL,
	PRIMARY KEY(`device_id`, `service_id`),
	FOREIGN KEY (`device_id`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE cascade
);
