import { runs } from './runs';
import { sheets } from './sheets';
import { staff } from './staff';

/** These load with the console's screens. */
export const jaConsole = { staff, runs, sheets };
