import { randomUUID } from 'expo-crypto';
import { hasErrorCode, wasRefused } from '../request-error';

export type OnceHeaders = Record<'Idempotency-Key', string>;

export interface Sent<Input, Result> {
  result: Result;
  /** What the server took. */
  sent: Input;
  /** It took an earlier try, whose reply was lost, and not what was asked for now. */
  isEarlier: boolean;
}

export type SendOnce = <Input, Result>(
  input: Input,
  send: (input: Input, headers: OnceHeaders) => Promise<Result>,
) => Promise<Sent<Input, Result>>;

/** Every try at one write carries the same key, until one of them is known to have gone through. */
export function sendingOnce(): SendOnce {
  let key = randomUUID();
  let unanswered: (() => Promise<Sent<unknown, unknown>>)[] = [];

  return async <Input, Result>(
    input: Input,
    send: (input: Input, headers: OnceHeaders) => Promise<Result>,
  ): Promise<Sent<Input, Result>> => {
    const attempt = async (): Promise<Sent<Input, Result>> => ({
      result: await send(input, { 'Idempotency-Key': key }),
      sent: input,
      isEarlier: false,
    });
    let refusal: unknown;
    // The server answers only the try that it took, so asking in turn finds it.
    for (const ask of [attempt, ...unanswered]) {
      try {
        const outcome = (await ask()) as Sent<Input, Result>;
        key = randomUUID();
        unanswered = [];
        return { ...outcome, isEarlier: ask !== attempt };
      } catch (failure) {
        if (ask === attempt && !wasRefused(failure)) unanswered.push(attempt);
        if (!hasErrorCode(failure, 'key_reused')) throw failure;
        refusal = failure;
      }
    }
    throw refusal;
  };
}
