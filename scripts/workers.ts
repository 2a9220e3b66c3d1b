import { availableParallelism } from 'node:os';

/** One for each core, up to the four batches of API tests. Each takes about a gigabyte. */
export const WORKERS = Math.min(availableParallelism(), 4);
