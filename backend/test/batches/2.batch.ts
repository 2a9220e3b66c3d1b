import { runBatch } from './batch';

runBatch(__filename);
