import { useFocusEffect } from '@react-navigation/native';
import {
  focusManager,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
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
const CATCH_UP_MS = 10_000;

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

/** The session's state, saved after each pause in the typing, and kept up with colleagues' saves. */
export function useAutosaved(session: DraftSession): DraftState {
  const state = useStore(session.store);
  const { isDeleted, draft } = state;
  const online = useOnline();
  const isSignedIn = useSession(({ token }) => token !== null);
  const canSave = online && isSignedIn && !isDeleted;
  const isDue = canSave && draft.unsent.length > 0;

  useEffect(() => {
    if (!isDue) return;
    const pause = setTimeout(() => void session.autosave(), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [session, isDue, draft.content]);

  useFocusEffect(
    useCallback(() => {
      if (!canSave) return;
      let isWaiting = false;
      const timer = setInterval(async () => {
        const {
          draft: { version, unsent },
          error,
        } = session.state;
        const isBlank = version === 0 && unsent.length === 0;
        if (
          isWaiting ||
          isBlank ||
          !focusManager.isFocused() ||
          hasErrorCode(error, 'invalid_input')
        )
          return;
        isWaiting = true;
        await session.autosave();
        isWaiting = false;
      }, CATCH_UP_MS);
      return () => clearInterval(timer);
    }, [session, canSave]),
  );

  useEffect(() => {
    const isUnsent = (): boolean => session.state.draft.unsent.length > 0;
    const stopWarning = warnBeforeClosing(
      () => isUnsent() && !session.state.isOnDevice,
    );
    return () => {
      stopWarning();
      void (isUnsent() ? session.autosave() : Promise.resolve()).then(
        refreshAfterStaffWrite,
      );
    };
  }, [session]);

  return state;
}
