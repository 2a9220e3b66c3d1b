import {
  useMutation,
  useMutationState,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {
  NotificationChangesDto,
  UpdateProfileDto,
  UserDto,
} from '@travel-booking/contract';
import { useEffect } from 'react';
import { refreshLive } from '../../services/messages/message-cache';
import { queryClient } from '../../services/query-client';
import { updateMe } from '../../services/session-service';
import { setUser, useSession } from '../../stores/session.store';
import { useLocale } from '../use-format';
import { useOnline } from '../use-online';

const ACCOUNT_CHANGE = ['account-change'];

export function rememberAccount(user: UserDto): void {
  // A read that is under way would bring back the old profile.
  void queryClient.cancelQueries({ queryKey: ['me'] });
  queryClient.setQueryData(['me', user.id], user);
  setUser(user);
}

/** A change to the account, whose answer replaces the saved profile. Changes go out in order. */
export function useAccountChange<Input = void>(
  send: (input: Input) => Promise<UserDto>,
): UseMutationResult<UserDto, Error, Input> {
  return useMutation({
    mutationKey: ACCOUNT_CHANGE,
    mutationFn: send,
    onSuccess: rememberAccount,
    // It may have been only the reply that was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: ['me'] }),
    scope: { id: 'account' },
  });
}

/** The notification switches that were turned and await the server's answer. */
export function useSwitchesUnderWay(): NotificationChangesDto {
  const changes = useMutationState({
    filters: { mutationKey: ACCOUNT_CHANGE, status: 'pending' },
    select: ({ state }) =>
      (state.variables as UpdateProfileDto | undefined)?.notifications,
  });
  return Object.assign({}, ...changes);
}

/** Tells the server the app's language, so that notices and mail come in it. */
export function useLanguageSync(): void {
  const locale = useLocale();
  const online = useOnline();
  const token = useSession((session) => session.token);
  const { mutate } = useAccountChange(updateMe);
  // Not run again when the profile changes, or two phones in two languages would take turns for ever.
  useEffect(() => {
    if (token && online && useSession.getState().user?.locale !== locale)
      mutate({ locale }, { onSuccess: () => refreshLive('notices') });
  }, [token, online, locale, mutate]);
}
