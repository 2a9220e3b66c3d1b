import type { SheetProgress } from '@travel-booking/contract';
import { create } from 'zustand';

/** What the server last said of the agent's import. */
export const useSheetProgress = create<{ progress?: SheetProgress }>(
  () => ({}),
);
