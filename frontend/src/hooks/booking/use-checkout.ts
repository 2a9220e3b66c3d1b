import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import type { BookingDto } from '@travel-booking/contract';
import { openCheckout } from '../../services/booking/booking-service';
import { appLink } from '../../services/device/app-links';
import { visitOutsidePage } from '../../services/device/outside-page';
import { bookingKey } from './use-booking';
import { draftStatementKey } from './use-draft-statement';

/** Opens the payment page, given the version of the statement on show. However that ends, only the server says whether the booking is paid. */
export function useCheckout({
  id,
  totalYen,
}: BookingDto): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (statementVersion) => {
      const returnUrl = appLink(`booking/${id}`);
      const { checkoutUrl } = await openCheckout(id, {
        totalYen,
        statementVersion,
        returnUrl,
      });
      if (checkoutUrl) await visitOutsidePage(checkoutUrl, returnUrl);
    },
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: bookingKey(id) }),
    onError() {
      for (const queryKey of [bookingKey(id), draftStatementKey(id)])
        void queryClient.invalidateQueries({ queryKey });
    },
  });
}
