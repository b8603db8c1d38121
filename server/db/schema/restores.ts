/** Has one row. */
export interface RestoreStateTable {
  /** The version of a new job: 1 until the database is first restored. */
  firstVersion: number;
  /** Set only in the copy that `pestwatch backup` writes. */
  backedUpAt: string | null;
  /** On PostgreSQL, the id of the transaction that last wrote this row. */
  writtenBy: string | null;
}

export interface RestoreTables {
  restoreState: RestoreStateTable;
}
