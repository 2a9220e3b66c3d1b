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

/** Opens the payment page. However that ends, only the server says whether the booking is paid. */
export function useCheckout({
  id,
  totalYen,
}: BookingDto): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const returnUrl = appLink(`booking/${id}`);
      const { checkoutUrl } = await openCheckout(id, { totalYen, returnUrl });
      if (checkoutUrl) await visitOutsidePage(checkoutUrl, returnUrl);
    },
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: bookingKey(id) }),
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: bookingKey(id) }),
  });
}
