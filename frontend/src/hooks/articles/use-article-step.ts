import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { DraftSession } from '../../stores/articles/article-draft-session';

export interface ArticleStep {
  take: (step: () => Promise<void>) => void;
  isPending: boolean;
  /** Why the last step failed, unless the article has since shown that it went through. */
  error: unknown;
}

/** Runs what an editor does to an open article, such as publishing or pinning it. */
export function useArticleStep(session: DraftSession): ArticleStep {
  const falseAlarm = useStore(session.store, (state) => state.falseAlarm);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
  });
  return {
    take: mutate,
    isPending,
    error: error === falseAlarm ? null : error,
  };
}
