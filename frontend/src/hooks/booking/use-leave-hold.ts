import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { releaseHold } from '../../services/booking/booking-service';
import { errorText } from '../../services/error-text';
import { showToast } from '../../stores/toast.store';
import { refreshEverything } from './use-booking';

interface LeaveOptions {
  bookingId: string;
  /** What the system's back gesture or button does while an earlier step exists. */
  stepBack: (() => void) | undefined;
  ask: () => Promise<boolean>;
}

// A browser's back button arrives as RESET.
const BACK_ACTIONS = ['GO_BACK', 'RESET'];

/** If it fails, the hold still ends by itself. */
export function useReleaseHold(
  bookingId: string,
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => releaseHold(bookingId),
    onError: (error) => showToast(errorText(error, 'booking')),
    onSettled: () => refreshEverything(queryClient),
  });
}

/** Every way out of a held booking asks first, then gives the seats back. Returns the close button's handler. */
export function useLeaveHold({
  bookingId,
  stepBack,
  ask,
}: LeaveOptions): () => void {
  const navigation = useNavigation();
  const release = useReleaseHold(bookingId);

  async function leave(action: NavigationAction): Promise<void> {
    if (!(await ask())) return;
    release.mutate();
    navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data: { action } }) => {
    if (stepBack && BACK_ACTIONS.includes(action.type)) stepBack();
    else void leave(action);
  });

  return () => navigation.dispatch(StackActions.pop());
}
