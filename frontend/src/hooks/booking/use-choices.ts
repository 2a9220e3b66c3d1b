import type { ChoiceField } from '@travel-booking/contract';
import { useState } from 'react';
import { useUpdateBooking } from './use-booking';

export type ChosenIds = Partial<Record<ChoiceField, string>>;

interface Choices {
  /** Tapped, and not yet answered by the server. */
  pending: ChosenIds;
  busy: boolean;
  /** A refusal stays until the next tap, even if a later choice goes through. */
  error: unknown;
  choose: (field: ChoiceField, id: string) => void;
}

/** Sends each choice as it is tapped, since its seats or rooms must be held too. They go in order. */
export function useChoices(bookingId: string, onAnswered: () => void): Choices {
  const update = useUpdateBooking(bookingId);
  const [waiting, setWaiting] = useState<ChosenIds[]>([]);
  const [error, setError] = useState<unknown>(null);

  async function send(options: ChosenIds): Promise<void> {
    setError(null);
    setWaiting((queue) => [...queue, options]);
    await update.mutateAsync({ options }).catch(setError);
    setWaiting((queue) => queue.filter((other) => other !== options));
    onAnswered();
  }

  return {
    pending: Object.assign({}, ...waiting),
    busy: waiting.length > 0,
    error,
    choose: (field, id) => void send({ [field]: id }),
  };
}
