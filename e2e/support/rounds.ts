/** How many seeded rounds a long test runs. `npm run test:long` asks for the full count. */
export const rounds = (quick: number, full: number): number =>
  process.env.ALL_ROUNDS ? full : quick;
