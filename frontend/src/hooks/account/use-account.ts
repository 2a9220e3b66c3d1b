import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { UserDto } from '@travel-booking/contract';
import { useEffect } from 'react';
import { refreshLive } from '../../services/messages/message-cache';
import { queryClient } from '../../services/query-client';
import { updateMe } from '../../services/session-service';
import { setUser, useSession } from '../../stores/session.store';
import { useLocale } from '../use-format';
import { useOnline } from '../use-online';

export function rememberAccount(user: UserDto): void {
  queryClient.setQueryData(['me', user.id], user);
  setUser(user);
}

/** A change to the account, whose answer replaces the saved profile. Changes go out in order. */
export function useAccountChange<Input = void>(
  send: (input: Input) => Promise<UserDto>,
): UseMutationResult<UserDto, Error, Input> {
  return useMutation({
    mutationFn: send,
    onSuccess: rememberAccount,
    scope: { id: 'account' },
  });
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
