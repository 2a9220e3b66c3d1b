import type { MessageDto, ServerEvents } from '@travel-booking/contract';

/** Each message once, in the thread's order. A late copy never makes a read message unread. */
export function mergeMessages(
  known: MessageDto[],
  arrived: MessageDto[],
): MessageDto[] {
  const bySeq = new Map(known.map((message) => [message.seq, message]));
  for (const message of arrived) {
    if (!bySeq.get(message.seq)?.readAt) bySeq.set(message.seq, message);
  }
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

export function hasGap(messages: MessageDto[]): boolean {
  return messages.some(
    (message, index) => message.seq !== messages[0].seq + index,
  );
}

/** The `seq` to catch up from: before the first gap, and before any message that may have been read since. */
export function settledThrough(messages: MessageDto[]): number {
  let seq = messages[0].seq - 1;
  for (const message of messages) {
    if (message.seq !== seq + 1 || !message.readAt) break;
    seq++;
  }
  return seq;
}

export function withReadMark(
  messages: MessageDto[],
  { by, seq, readAt }: ServerEvents['thread.read'],
): MessageDto[] {
  return messages.map((message) =>
    message.side !== by && message.seq <= seq && !message.readAt
      ? { ...message, readAt }
      : message,
  );
}
