import { useEffect, useState } from 'react';
import { loadDraft, saveDraft } from '../../services/messages/outbox-storage';
import { useSession } from '../../stores/session.store';

/** Text that has been typed and not sent. It outlives the screen, a restart and a new sign-in. */
export function useMessageDraft(
  bookingId: string,
): [string, (text: string) => void] {
  const userId = useSession(({ user }) => user?.id ?? '');
  const [text, setText] = useState('');
  useEffect(() => {
    loadDraft(userId, bookingId).then(
      (saved) => setText((typed) => typed || saved),
      () => {},
    );
  }, [userId, bookingId]);

  const change = (typed: string): void => {
    setText(typed);
    // With storage full the text is still in the field, and sending says so.
    saveDraft(userId, bookingId, typed).catch(() => {});
  };
  return [text, change];
}
