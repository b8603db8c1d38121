import { sql } from 'kysely';
import type { Tx } from '../../db/database';
import { PUBLIC_SCOPE } from '../../map/areaCounts';
import { COLUMNS } from '../../map/cells';
import { LEVELS } from '../../map/levels';

async function rebuildAreaCounts(tx: Tx): Promise<void> {
  const columns = sql.lit(COLUMNS);
  const insert = sql`insert into "areaCounts" (scope, level, area, type, count, "rowSum", "columnSum")`;
  const ofCell = sql`0, cell, type, count(*), sum(cell / ${columns}), sum(cell % ${columns}) from jobs`;

  await tx.deleteFrom('areaCounts').execute();
  await sql`${insert} select "businessId", ${ofCell} where cell is not null group by 1, 3, 4 order by 1, 3, 4`.execute(
    tx,
  );
  await sql`${insert} select ${sql.lit(PUBLIC_SCOPE)}, ${ofCell} where status = 'published' group by 3, 4 order by 3, 4`.execute(
    tx,
  );
  for (const level of LEVELS.slice(1)) {
    await sql`${insert}
      select scope, ${sql.lit(level)}, area / ${columns} / 2 * ${columns} + area % ${columns} / 2, type,
        sum(count), sum("rowSum"), sum("columnSum")
      from "areaCounts" where level = ${sql.lit(level - 1)} group by 1, 3, 4 order by 1, 3, 4`.execute(
      tx,
    );
  }
}

async function rebuildTallies(tx: Tx): Promise<void> {
  const facets = {
    kind: sql`type || '/' || case when "nothingFound" then 'nothing-found' else coalesce(species, '') end`,
    inspector: sql`coalesce("inspectorId", '')`,
    severity: sql`severity`,
    suburb: sql`suburb`,
  };
  await tx.deleteFrom('jobTallies').execute();
  for (const [facet, value] of Object.entries(facets)) {
    await sql`insert into "jobTallies" ("businessId", facet, month, value, count)
      select "businessId", ${sql.lit(facet)}, substr("jobDate", 1, 7), ${value}, count(*) from jobs
      where status in ('published', 'archived') and ${value} is not null group by 1, 3, 4`.execute(
      tx,
    );
  }
}

/** Works out from the jobs what the server otherwise keeps up to date with each change. */
export async function rebuildSummaries(tx: Tx): Promise<void> {
  await rebuildAreaCounts(tx);
  await rebuildTallies(tx);
}
