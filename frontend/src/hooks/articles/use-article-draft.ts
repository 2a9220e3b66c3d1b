import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { warnBeforeClosing } from '../../services/device/close-warning';
import { hasErrorCode } from '../../services/request-error';
import type {
  DraftSession,
  DraftState,
} from '../../stores/articles/article-draft-session';
import { openDraft } from '../../stores/articles/open-article-drafts';
import { useSession } from '../../stores/session.store';
import { useOnline } from '../use-online';
import { refreshAfterStaffWrite } from '../staff/use-staff-records';

const PAUSE_MS = 1200;
const RETRY_MS = 10_000;

export function useDraftSession(id: string): UseQueryResult<DraftSession> {
  return useQuery({
    queryKey: ['article-draft', id],
    queryFn: () => openDraft(id),
    networkMode: 'always',
    // A refetch would swap the session from under the person typing.
    staleTime: 'static',
    gcTime: 0,
  });
}

/** The session's state, saved after each pause in the typing, and again until it gets through. */
export function useAutosaved(session: DraftSession): DraftState {
  const state = useStore(session.store);
  const { isDirty, conflict, draft } = state;
  const online = useOnline();
  const isSignedIn = useSession(({ token }) => token !== null);
  const isDue =
    isDirty && draft.state === 'draft' && !conflict && online && isSignedIn;

  useEffect(() => {
    if (!isDue) return;
    const pause = setTimeout(() => void session.autosave(), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [session, isDue, draft.content]);

  useEffect(() => {
    if (!isDue) return;
    const retry = setInterval(() => {
      const { isSaving, error } = session.state;
      if (!isSaving && !hasErrorCode(error, 'invalid_input'))
        void session.autosave();
    }, RETRY_MS);
    return () => clearInterval(retry);
  }, [session, isDue]);

  useEffect(() => {
    const stopWarning = warnBeforeClosing(
      () => session.state.isDirty && !session.state.isOnDevice,
    );
    return () => {
      stopWarning();
      void session.autosave().then(refreshAfterStaffWrite);
    };
  }, [session]);

  return state;
}
