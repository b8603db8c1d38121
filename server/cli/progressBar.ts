import { SingleBar } from 'cli-progress';

/** A bar with a `note` beside it. Into a log, it writes a line every few seconds. */
export const progressBar = (): SingleBar =>
  new SingleBar({
    format: '[{bar}] {percentage}% | {note} | {eta_formatted} left',
    noTTYOutput: true,
    notTTYSchedule: 5000,
    etaBuffer: 100,
    barsize: 30,
  });
