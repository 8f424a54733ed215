CREATE TABLE `rounds` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`sessionId` text NOT NULL,
	`learnerId` text NOT NULL,
	`unit` text NOT NULL,
	`step` text NOT NULL,
	`verdict` text NOT NULL,
	`asked` integer NOT NULL,
	`credited` integer NOT NULL,
	`activeMs` integer NOT NULL,
	`usualMs` integer NOT NULL,
	`localDate` text NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`learnerId`) REFERENCES `learners`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rounds_sessionId_unique` ON `rounds` (`sessionId`);--> statement-breakpoint
CREATE INDEX `rounds_by_unit` ON `rounds` (`learnerId`,`unit`);--> statement-breakpoint
CREATE INDEX `rounds_by_verdict` ON `rounds` (`learnerId`,`unit`,`verdict`,`step`);--> statement-breakpoint
CREATE TABLE `stamps` (
	`chainId` text PRIMARY KEY NOT NULL,
	`learnerId` text NOT NULL,
	`localDate` text NOT NULL,
	FOREIGN KEY (`chainId`) REFERENCES `chains`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`learnerId`) REFERENCES `learners`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `stamps_by_day` ON `stamps` (`learnerId`,`localDate`);--> statement-breakpoint
CREATE TABLE `starts` (
	`id` integer PRIMARY KEY NOT NULL,
	`learnerId` text NOT NULL,
	`chainId` text,
	`start` text NOT NULL,
	`afterRound` integer NOT NULL,
	FOREIGN KEY (`learnerId`) REFERENCES `learners`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`chainId`) REFERENCES `chains`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `starts_chainId_unique` ON `starts` (`chainId`);