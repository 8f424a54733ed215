CREATE TABLE `certificates` (
	`chainId` text PRIMARY KEY NOT NULL,
	`syllabus` text NOT NULL,
	`grade` integer NOT NULL,
	`discipline` text NOT NULL,
	`localDate` text NOT NULL,
	FOREIGN KEY (`chainId`) REFERENCES `chains`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `chains` (
	`id` text PRIMARY KEY NOT NULL,
	`learnerId` text NOT NULL,
	`wish` text NOT NULL,
	`kind` text NOT NULL,
	`state` text NOT NULL,
	`startedAt` text NOT NULL,
	`localDate` text NOT NULL,
	FOREIGN KEY (`learnerId`) REFERENCES `learners`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chains_by_time` ON `chains` (`learnerId`,`startedAt`);--> statement-breakpoint
CREATE INDEX `chains_by_kind` ON `chains` (`learnerId`,`kind`,`startedAt`);--> statement-breakpoint
CREATE INDEX `chains_by_state` ON `chains` (`state`);--> statement-breakpoint
CREATE TABLE `evidence` (
	`attemptId` text NOT NULL,
	`learnerId` text NOT NULL,
	`skill` text NOT NULL,
	`answeredAt` text NOT NULL,
	`tries` integer NOT NULL,
	`slips` integer NOT NULL,
	`activeMs` integer NOT NULL,
	PRIMARY KEY(`attemptId`, `skill`),
	FOREIGN KEY (`attemptId`) REFERENCES `attempts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`learnerId`) REFERENCES `learners`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `evidence_by_skill` ON `evidence` (`learnerId`,`skill`,`answeredAt`);--> statement-breakpoint
CREATE TABLE `plans` (
	`sessionId` text PRIMARY KEY NOT NULL,
	`plan` text NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`learnerId` text NOT NULL,
	`order` integer NOT NULL,
	`problemJson` text NOT NULL,
	`correctAnswer` text NOT NULL,
	`userAnswer` text,
	`beads` text,
	`isCorrect` integer NOT NULL,
	`isRetry` integer NOT NULL,
	`isCoached` integer NOT NULL,
	`answeredAt` text NOT NULL,
	`localDate` text NOT NULL,
	`activeMs` integer NOT NULL,
	`trace` text,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`learnerId`) REFERENCES `learners`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `__new_attempts`("id", "sessionId", "learnerId", "order", "problemJson", "correctAnswer", "userAnswer", "beads", "isCorrect", "isRetry", "isCoached", "answeredAt", "localDate", "activeMs", "trace") SELECT "id", "sessionId", "learnerId", "order", "problemJson", "correctAnswer", "userAnswer", "beads", "isCorrect", "isRetry", "isCoached", "answeredAt", "localDate", "activeMs", "trace" FROM `attempts`;--> statement-breakpoint
DROP TABLE `attempts`;--> statement-breakpoint
ALTER TABLE `__new_attempts` RENAME TO `attempts`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE UNIQUE INDEX `attempts_by_session` ON `attempts` (`sessionId`,`order`);--> statement-breakpoint
CREATE INDEX `attempts_by_day` ON `attempts` (`learnerId`,`localDate`,`isRetry`,`isCorrect`,`userAnswer`);--> statement-breakpoint
CREATE INDEX `attempts_to_coach` ON `attempts` (`answeredAt`) WHERE isCoached = 0;--> statement-breakpoint
CREATE TABLE `__new_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`learnerId` text NOT NULL,
	`chainId` text NOT NULL,
	`part` integer NOT NULL,
	`source` text NOT NULL,
	`kind` text NOT NULL,
	`grade` integer,
	`mode` text,
	`parentSessionId` text,
	`isRetry` integer NOT NULL,
	`startedAt` text NOT NULL,
	`endedAt` text,
	`ending` text,
	`localDate` text NOT NULL,
	`activeMs` integer NOT NULL,
	`correct` integer NOT NULL,
	`answered` integer NOT NULL,
	`total` integer NOT NULL,
	`passed` integer NOT NULL,
	`passesGrade` integer NOT NULL,
	`draft` text,
	FOREIGN KEY (`learnerId`) REFERENCES `learners`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`chainId`) REFERENCES `chains`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `__new_sessions`("id", "learnerId", "chainId", "part", "source", "kind", "grade", "mode", "parentSessionId", "isRetry", "startedAt", "endedAt", "ending", "localDate", "activeMs", "correct", "answered", "total", "passed", "passesGrade", "draft") SELECT "id", "learnerId", "chainId", "part", "source", "kind", "grade", "mode", "parentSessionId", "isRetry", "startedAt", "endedAt", "ending", "localDate", "activeMs", "correct", "answered", "total", "passed", "passesGrade", "draft" FROM `sessions`;--> statement-breakpoint
DROP TABLE `sessions`;--> statement-breakpoint
ALTER TABLE `__new_sessions` RENAME TO `sessions`;--> statement-breakpoint
CREATE INDEX `sessions_by_chain` ON `sessions` (`chainId`,`part`);--> statement-breakpoint
CREATE INDEX `sessions_by_kind` ON `sessions` (`learnerId`,`kind`,`startedAt`);--> statement-breakpoint
CREATE INDEX `sessions_by_day` ON `sessions` (`learnerId`,`localDate`,`activeMs`);--> statement-breakpoint
ALTER TABLE `learners` ADD `preferences` text DEFAULT '{}' NOT NULL;