import { runs } from './runs';
import { staff } from './staff';

/** These load with the console's screens. */
export const jaConsole = { staff, runs };
