import type {
  ArticleField,
  ClashDto,
  SaveWorkingCopyDto,
} from '@travel-booking/contract';
import type { FieldEdits } from '../article-content';

export interface Merge {
  taken: ArticleField[];
  clashes: ClashDto[];
}

/** Which of the fields that a save would change it may: those that nobody else has changed since its writer saw them. */
export function mergeFields(
  changed: ArticleField[],
  edits: FieldEdits,
  {
    version,
    writerId,
    turn,
  }: Pick<SaveWorkingCopyDto, 'version' | 'writerId' | 'turn'>,
): Merge {
  const merge: Merge = { taken: [], clashes: [] };
  for (const field of changed) {
    const last = edits[field];
    if (last?.writerId === writerId) {
      if (last.turn <= turn) merge.taken.push(field);
    } else if (last && last.version > version) {
      merge.clashes.push({ field, by: last.by });
    } else {
      merge.taken.push(field);
    }
  }
  return merge;
}
