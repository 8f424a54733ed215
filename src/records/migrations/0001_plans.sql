-- Turns version 0.1.0's sessions into chains of stored plans, and its numbers into exact text.
-- Every figure below is that version's rule, written out so that today's rules cannot change it.

ALTER TABLE `attempts` RENAME TO `old_attempts`;
ALTER TABLE `sessions` RENAME TO `old_sessions`;
--> statement-breakpoint

-- The coach reads again each learner's latest work, and all that the technique report rested on.
CREATE TEMP TABLE to_coach AS
SELECT old_attempts.id FROM learners, old_attempts
WHERE old_attempts.rowid IN (
  SELECT rowid FROM old_attempts WHERE learnerId = learners.id ORDER BY localDate DESC LIMIT 300
)
UNION
SELECT old_attempts.id FROM learners, old_attempts
WHERE old_attempts.rowid IN (
  SELECT rowid FROM old_attempts WHERE learnerId = learners.id AND tallies != '[]'
  ORDER BY answeredAt DESC LIMIT 200
);
DROP INDEX attempts_with_tallies;
DROP INDEX attempts_by_day;
DROP INDEX sessions_by_kind;
--> statement-breakpoint

ALTER TABLE `learners` ADD `preferences` text DEFAULT '{}' NOT NULL;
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
CREATE INDEX `chains_by_time` ON `chains` (`learnerId`,`startedAt`);
CREATE INDEX `chains_by_kind` ON `chains` (`learnerId`,`kind`,`startedAt`);
CREATE INDEX `chains_by_state` ON `chains` (`state`);
CREATE TABLE `sessions` (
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
CREATE INDEX `sessions_by_chain` ON `sessions` (`chainId`,`part`);
CREATE INDEX `sessions_by_kind` ON `sessions` (`learnerId`,`kind`,`startedAt`);
CREATE INDEX `sessions_by_day` ON `sessions` (`learnerId`,`localDate`,`activeMs`);
CREATE TABLE `plans` (
	`sessionId` text PRIMARY KEY NOT NULL,
	`plan` text NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `attempts` (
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
CREATE UNIQUE INDEX `attempts_in_order` ON `attempts` (`sessionId`,`order`);
CREATE INDEX `attempts_by_day` ON `attempts` (`learnerId`,`localDate`,`isRetry`,`isCorrect`,`userAnswer`);
CREATE INDEX `attempts_to_coach` ON `attempts` (`answeredAt`) WHERE isCoached = 0;
CREATE TABLE `evidence` (
	`attemptId` text NOT NULL,
	`learnerId` text NOT NULL,
	`skill` text NOT NULL,
	`answeredAt` text NOT NULL,
	`tries` integer NOT NULL,
	`slips` integer NOT NULL,
	`doubts` integer DEFAULT 0 NOT NULL,
	`slipKind` text,
	`activeMs` integer NOT NULL,
	PRIMARY KEY(`attemptId`, `skill`),
	FOREIGN KEY (`attemptId`) REFERENCES `attempts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`learnerId`) REFERENCES `learners`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE INDEX `evidence_by_skill` ON `evidence` (`learnerId`,`skill`,`answeredAt`);
CREATE TABLE `certificates` (
	`chainId` text PRIMARY KEY NOT NULL,
	`syllabus` text NOT NULL,
	`grade` integer NOT NULL,
	`discipline` text NOT NULL,
	`localDate` text NOT NULL,
	FOREIGN KEY (`chainId`) REFERENCES `chains`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint

-- All that follows from a session's exercise. json_patch onto {} leaves out the keys that are null.
CREATE TEMP TABLE converted AS
WITH readable AS (
  SELECT rowid AS place, *, iif(json_valid(exercise), exercise, '{}') AS asked
  FROM old_sessions
  WHERE learnerId IN (SELECT id FROM learners)
), fields AS (
  SELECT
    place, id, learnerId, isRetry, startedAt, endedAt, localDate,
    CAST(parentSessionId AS text) AS parentSessionId,
    -- A clock that was set back left a negative time.
    max(0, activeMs) AS activeMs,
    correct, total, passed, passesGrade, asked,
    coalesce(asked ->> 'sitting', id) AS chainId,
    replace(coalesce(asked ->> 'kind', ''), 'exam', 'paper') AS kind,
    asked ->> 'grade' AS grade,
    asked ->> 'mode' AS mode,
    asked ->> 'style' AS style,
    CASE
      WHEN asked ->> 'mode' IN ('mitori', 'mul', 'div') OR asked ->> 'kind' = 'drill' THEN 'abacus'
      WHEN asked ->> 'mode' IN ('mental_mitori', 'mental_mul', 'mental_div') THEN 'mental'
      ELSE 'flash'
    END AS discipline
  FROM readable
), rules AS (
  SELECT
    *,
    ntile(:slices) OVER (ORDER BY place) AS slice,
    row_number() OVER chain - 1 AS part,
    lead(id) OVER chain IS NULL AS isLastPart,
    first_value(startedAt) OVER chain AS chainStartedAt,
    total(passed) OVER chain - passed AS passedBefore,
    CASE discipline
      WHEN 'abacus' THEN CASE grade WHEN 10 THEN 1 WHEN 9 THEN 2 ELSE 3 END
      WHEN 'mental' THEN iif(grade > 6, 1, 3)
      ELSE 1
    END AS paperCount,
    json_object('syllabus', 'zenshuren', 'grade', grade, 'discipline', discipline) AS exam,
    json_object('rodCount', CASE grade WHEN 1 THEN 9 WHEN 2 THEN 8 ELSE 7 END, 'unitRod', 0) AS frame,
    CASE WHEN kind = 'paper' THEN
      CASE discipline WHEN 'abacus' THEN 420000 WHEN 'mental' THEN 180000 END
    END AS limitMs,
    CASE kind
      WHEN 'free-flash' THEN asked ->> 'intervalMs'
      WHEN 'dan' THEN '[667, 1000, 833, 750, 700, 667, 533, 400, 300, 200]' ->> CAST(asked ->> 'dan' - 1 AS integer)
      ELSE CASE grade WHEN 1 THEN 800 WHEN 2 THEN 850 WHEN 3 THEN 850 ELSE 1000 END
    END AS intervalMs
  FROM fields
  WINDOW chain AS (PARTITION BY chainId ORDER BY place)
)
SELECT
  *,
  CASE kind
    WHEN 'paper' THEN json_insert(json_patch('{"kind": "paper"}', exam), '$.mode', mode)
    -- Bests are grouped by this text, so its keys must stand in one order.
    ELSE json_patch('{}', json_object(
      'kind', kind, 'grade', grade, 'mode', mode, 'style', style,
      'technique', asked ->> 'technique', 'dan', asked ->> 'dan',
      'digits', asked ->> 'digits', 'terms', asked ->> 'terms', 'intervalMs', asked ->> 'intervalMs'
    ))
  END AS source,
  json_object(
    'skills', CASE
      WHEN kind IN ('graded', 'paper') THEN json_array(mode || ':' || grade)
      WHEN kind = 'drill' THEN json_array(asked ->> 'technique')
      ELSE json_array()
    END,
    'prompt', CASE
      WHEN discipline = 'flash' THEN json_object('kind', 'flashed', 'intervalMs', intervalMs)
      ELSE json_object('kind', iif(style = 'read-aloud', 'spoken', 'written'))
    END,
    'input', CASE
      WHEN style IN ('faint', 'touch', 'frame') THEN
        json_object('kind', 'keypad', 'frame', json(frame), 'fade', style)
      WHEN style = 'own-soroban' OR discipline != 'abacus' THEN json_object('kind', 'keypad')
      ELSE json_object('kind', 'beads', 'frame', json(frame))
    END,
    'help', iif(style = 'guided', 'guided', 'alone')
  ) AS item,
  json_patch('{"marks": "each", "order": "fixed"}', CASE
    WHEN kind = 'paper' THEN json_object(
      'marks', 'end',
      'order', iif(discipline = 'flash', 'fixed', 'free'),
      'limitMs', limitMs,
      'answerLimitMs', iif(discipline = 'flash', 10000, NULL),
      'passScore', iif(discipline = 'mental', 14, 10),
      'earns', CASE WHEN part = paperCount - 1 AND passedBefore = part THEN
        json_patch('{"kind": "certificate"}', exam)
      END
    )
    WHEN isRetry THEN '{}'
    WHEN kind = 'dan' THEN json_object('passScore', 7)
    WHEN style IN ('plain', 'own-soroban') THEN
      json_object('passScore', 7, 'earns', json_object('kind', 'grade', 'grade', grade, 'mode', mode))
    ELSE '{}'
  END) AS policy
FROM rules
ORDER BY place;
CREATE INDEX converted_by_slice ON converted (slice);
DROP TABLE old_sessions;
--> statement-breakpoint

-- The papers of a sitting make one chain, and any other session is a chain by itself.
INSERT INTO chains (id, learnerId, wish, kind, state, startedAt, localDate)
SELECT chainId, learnerId, wish, wish ->> 'kind', 'done', chainStartedAt, localDate
FROM (
  SELECT *, CASE
    WHEN kind = 'paper' THEN json_patch('{"kind": "exam"}', exam)
    WHEN isRetry THEN json_object('kind', 'retry', 'sessionId', parentSessionId)
    ELSE source
  END AS wish
  FROM converted
  WHERE isLastPart
);
INSERT INTO certificates (chainId, syllabus, grade, discipline, localDate)
SELECT chainId, exam ->> 'syllabus', grade, discipline, localDate
FROM converted
WHERE kind = 'paper' AND isLastPart AND passedBefore + passed = paperCount AND grade IS NOT NULL;
--> statement-breakpoint

-- Problems that were skipped or never reached were not stored, so the plan closes their gaps.
-- One that cannot be read stays out of the plan, behind the rest.
WITH tasks AS MATERIALIZED (
  SELECT old_attempts.rowid AS oldRow, place, `order`, CASE WHEN json_valid(problemJson) THEN (
    SELECT json_object('op', problemJson ->> 'op', 'operands', json_group_array(CAST(value AS text)))
    FROM json_each(problemJson, '$.operands')
    HAVING min(type = 'integer') AND (
      problemJson ->> 'op' = 'list'
      OR problemJson ->> 'op' IN ('mul', 'div') AND count(*) = 2 AND min(value) > 0
    )
  ) END AS task
  FROM converted JOIN old_attempts ON sessionId = converted.id
  WHERE slice = :slice AND old_attempts.learnerId IN (SELECT id FROM learners)
), ordered AS (
  SELECT oldRow, task, row_number() OVER (PARTITION BY place ORDER BY task IS NULL, `order`) - 1 AS newOrder
  FROM tasks
)
INSERT INTO attempts (
  id, sessionId, learnerId, `order`, problemJson, correctAnswer, userAnswer, beads,
  isCorrect, isRetry, isCoached, answeredAt, localDate, activeMs, trace
)
SELECT
  id, sessionId, learnerId, newOrder, coalesce(task, 'null'), correctAnswer, userAnswer,
  CASE WHEN trace IS NOT NULL THEN (userAnswer || substr('000000000', 1, unitRod)) + leftOver END,
  isCorrect, isRetry, userAnswer IS NULL OR id NOT IN to_coach, answeredAt, localDate, max(0, activeMs),
  -- An event's value is its last field. Quoting it as text is several times faster than as JSON.
  CASE
    WHEN trace NOT GLOB '*value*' THEN trace
    WHEN json_valid(trace) THEN (
      SELECT '[' || group_concat(
        iif(value GLOB '*value*', replace(replace(value, '"value":', '"value":"'), '}', '"}'), value)
      ) || ']'
      FROM json_each(trace)
    )
  END
FROM ordered JOIN old_attempts ON old_attempts.rowid = oldRow;

INSERT INTO sessions (
  id, learnerId, chainId, part, source, kind, grade, mode, parentSessionId, isRetry, startedAt,
  endedAt, ending, localDate, activeMs, correct, answered, total, passed, passesGrade
)
SELECT
  own.id, own.learnerId, chainId, part, source, kind, grade, mode, parentSessionId, own.isRetry, startedAt,
  coalesce(endedAt, max(answeredAt), startedAt),
  CASE
    WHEN count(attempts.id) < total AND NOT passed THEN 'quit'
    WHEN own.activeMs >= limitMs THEN 'timeUp'
    ELSE 'finished'
  END,
  own.localDate, own.activeMs, correct, count(userAnswer), total, passed, passesGrade
FROM converted AS own LEFT JOIN attempts ON sessionId = own.id
WHERE slice = :slice
GROUP BY place;

-- Joined as text, since the JSON functions would parse every item three times.
INSERT INTO plans (sessionId, plan)
SELECT id, format(
  '{"source":%s,%s"items":[%s],"policy":%s}',
  source,
  '"retryOf":' || nullif(json_quote(parentSessionId), 'null') || ',',
  (
    SELECT group_concat('{"task":' || problemJson || ',' || ltrim(item, '{'))
    FROM (
      SELECT `order`, problemJson FROM attempts WHERE sessionId = own.id
      UNION ALL
      -- The problems that a retry never reached are the last of its parent's mistakes.
      SELECT * FROM (
        SELECT row_number() OVER (ORDER BY `order`) - 1 AS mistake, problemJson
        FROM attempts WHERE sessionId = own.parentSessionId AND NOT isCorrect
      )
      WHERE own.isRetry AND mistake >= (SELECT count(*) FROM attempts WHERE sessionId = own.id)
      ORDER BY 1
    )
    WHERE problemJson != 'null'
  ),
  policy
)
FROM converted AS own
WHERE slice = :slice;
--> statement-breakpoint

DROP TABLE old_attempts;
DROP TABLE converted;
DROP TABLE to_coach;
DELETE FROM grade_passes WHERE learnerId NOT IN (SELECT id FROM learners);
