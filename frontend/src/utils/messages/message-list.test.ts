import type { MessageDto } from '@travel-booking/contract';
import fc from 'fast-check';
import {
  hasGap,
  mergeMessages,
  settledThrough,
  withReadMark,
} from './message-list';

const READ_AT = '2027-02-01T00:00:00.000Z';
const message = (seq: number, readAt: string | null = null, side = 'member') =>
  ({ seq, readAt, side }) as MessageDto;

it('catches up to the whole thread, whatever the socket lost, repeated or reordered', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(19)),
      fc.nat(20),
      fc.nat(20),
      (heard, readBefore, readSince) => {
        const threadWhen = (readCount: number) =>
          Array.from({ length: 20 }, (_, index) =>
            message(index + 1, index < readCount ? READ_AT : null),
          );
        const [before, now] = [
          threadWhen(readBefore),
          threadWhen(readBefore + readSince),
        ];
        const known = [0, ...heard].reduce(
          (list, index) => mergeMessages(list, [before[index]]),
          [] as MessageDto[],
        );

        const caughtUp = mergeMessages(known, now.slice(settledThrough(known)));

        expect(caughtUp).toEqual(now);
        expect(hasGap(caughtUp)).toBe(false);
      },
    ),
    { seed: 1 },
  );
});

it('notices a missing message', () => {
  expect(hasGap([message(4), message(6)])).toBe(true);
});

it('marks only the other side’s messages as read, and a late copy does not undo it', () => {
  const thread = [message(1), message(2, null, 'agency'), message(3)];
  const marked = withReadMark(thread, {
    bookingId: 'b',
    by: 'agency',
    seq: 2,
    readAt: READ_AT,
  });
  expect(mergeMessages(marked, thread).map(({ readAt }) => readAt)).toEqual([
    READ_AT,
    null,
    null,
  ]);
});
