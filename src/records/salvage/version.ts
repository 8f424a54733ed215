import { connect, withFile } from '../connection';
import { migrate } from '../migrate';
import migrations from '../migrations/migrations';
import type { Forest } from './trees';

const { entries } = migrations.journal;

export function firstMigrations(count: number): typeof migrations {
  return { ...migrations, journal: { ...migrations.journal, entries: entries.slice(0, count) } };
}

function countByLog({ migrationTimes }: Forest): number {
  return entries.findLastIndex(({ when }) => migrationTimes.includes(when)) + 1;
}

/** By trying each version in turn, for the one whose schema differs least. */
function countBySchema({ statements }: Forest): Promise<number> {
  return withFile(':memory:', async (sqlite) => {
    const db = connect(sqlite);
    const differences: number[] = [];
    for (let count = 1; count <= entries.length; count++) {
      await migrate(sqlite, firstMigrations(count));
      const made = (await db.values('select sql from sqlite_master')).flat();
      const unshared = [...made, ...statements].filter(
        (statement) => made.includes(statement) !== statements.includes(statement),
      );
      differences.push(unshared.length);
    }
    return differences.lastIndexOf(Math.min(...differences)) + 1;
  });
}

/** The migrations that a damaged file had been through. */
export async function migrationsOf(forest: Forest): Promise<typeof migrations> {
  return firstMigrations(countByLog(forest) || (await countBySchema(forest)));
}
