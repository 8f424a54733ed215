CREATE TABLE `printed_papers` (
	`id` text PRIMARY KEY NOT NULL,
	`learnerId` text NOT NULL,
	`syllabus` text NOT NULL,
	`grade` integer NOT NULL,
	`discipline` text NOT NULL,
	`localDate` text NOT NULL,
	`plans` text NOT NULL,
	FOREIGN KEY (`learnerId`) REFERENCES `learners`(`id`) ON UPDATE no action ON DELETE cascade
);
