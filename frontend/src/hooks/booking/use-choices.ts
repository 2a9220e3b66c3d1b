import type { UpdateBookingDto } from '@travel-booking/contract';
import { useState } from 'react';
import { useUpdateBooking } from './use-booking';

interface Choices {
  busy: boolean;
  /** A refusal stays until the next choice is made, even if one already on its way goes through. */
  error: unknown;
  choose: (changes: UpdateBookingDto) => void;
}

/** Sends each choice as it is made, since its seats or rooms must be held too. They go in order. */
export function useChoices(bookingId: string, onAnswered: () => void): Choices {
  const update = useUpdateBooking(bookingId);
  const [waiting, setWaiting] = useState(0);
  const [error, setError] = useState<unknown>(null);

  async function send(changes: UpdateBookingDto): Promise<void> {
    setError(null);
    setWaiting((count) => count + 1);
    await update.mutateAsync(changes).catch(setError);
    setWaiting((count) => count - 1);
    onAnswered();
  }

  return { busy: waiting > 0, error, choose: (changes) => void send(changes) };
}
