/** The advisory lock in the triggers of migration 6. Migration 11 replaces them with ones that take no lock. */
export const RECIPIENTS_LOCK = 6_000_001;
