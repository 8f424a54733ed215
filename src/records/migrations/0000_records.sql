CREATE TABLE `attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`learnerId` text NOT NULL,
	`order` integer NOT NULL,
	`problemJson` text NOT NULL,
	`correctAnswer` integer NOT NULL,
	`userAnswer` integer,
	`unitRod` integer NOT NULL,
	`leftOver` integer NOT NULL,
	`isCorrect` integer NOT NULL,
	`isRetry` integer NOT NULL,
	`answeredAt` text NOT NULL,
	`localDate` text NOT NULL,
	`activeMs` integer NOT NULL,
	`trace` text,
	`tallies` text NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`learnerId`) REFERENCES `learners`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `attempts_by_session` ON `attempts` (`sessionId`,`order`);--> statement-breakpoint
CREATE INDEX `attempts_by_day` ON `attempts` (`learnerId`,`localDate`,`isRetry`,`isCorrect`,`activeMs`);--> statement-breakpoint
CREATE INDEX `attempts_with_tallies` ON `attempts` (`learnerId`,`answeredAt`) WHERE tallies != '[]';--> statement-breakpoint
CREATE TABLE `entitlement_cache` (
	`source` text PRIMARY KEY NOT NULL,
	`proActive` integer NOT NULL,
	`productId` text,
	`expiresAt` text,
	`checkedAt` text NOT NULL,
	`familyShared` integer NOT NULL,
	`trialUsed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `grade_passes` (
	`learnerId` text NOT NULL,
	`grade` integer NOT NULL,
	`mode` text NOT NULL,
	`firstPassedAt` text NOT NULL,
	`localDate` text NOT NULL,
	PRIMARY KEY(`learnerId`, `grade`, `mode`),
	FOREIGN KEY (`learnerId`) REFERENCES `learners`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `learners` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`picture` text DEFAULT 'cat' NOT NULL,
	`grade` integer DEFAULT 10 NOT NULL,
	`lastTutorialStep` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`learnerId` text NOT NULL,
	`exercise` text NOT NULL,
	`kind` text NOT NULL,
	`grade` integer,
	`mode` text NOT NULL,
	`isRetry` integer NOT NULL,
	`parentSessionId` text,
	`startedAt` text NOT NULL,
	`endedAt` text,
	`localDate` text NOT NULL,
	`activeMs` integer NOT NULL,
	`correct` integer DEFAULT 0 NOT NULL,
	`total` integer NOT NULL,
	`passed` integer NOT NULL,
	`passesGrade` integer NOT NULL,
	FOREIGN KEY (`learnerId`) REFERENCES `learners`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_by_time` ON `sessions` (`learnerId`,`startedAt`);--> statement-breakpoint
CREATE INDEX `sessions_by_kind` ON `sessions` (`learnerId`,`kind`,`startedAt`);--> statement-breakpoint
CREATE INDEX `sessions_by_end` ON `sessions` (`endedAt`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`learnerId` text NOT NULL,
	`vibration` integer DEFAULT true NOT NULL,
	`sound` integer DEFAULT true NOT NULL,
	`language` text DEFAULT 'device' NOT NULL,
	`readAloudPace` text DEFAULT 'steady' NOT NULL,
	`readAloudLanguage` text
);
