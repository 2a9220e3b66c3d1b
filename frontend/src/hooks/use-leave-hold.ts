import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { releaseHold } from '../services/booking-service';
import { errorText } from '../services/error-text';
import { showToast } from '../stores/toast.store';
import { refreshEverything } from './use-booking';

interface LeaveOptions {
  bookingId: string;
  /** What the system's back gesture or button does while an earlier step exists. */
  stepBack: (() => void) | undefined;
  ask: () => Promise<boolean>;
}

// A browser's back button arrives as RESET.
const BACK_ACTIONS = ['GO_BACK', 'RESET'];

/** Every way out of a held booking asks first, then gives the seats back. Returns the close button's handler. */
export function useLeaveHold({
  bookingId,
  stepBack,
  ask,
}: LeaveOptions): () => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  async function leave(action: NavigationAction): Promise<void> {
    if (!(await ask())) return;
    navigation.dispatch(action);
    // If this fails, the hold still ends by itself.
    await releaseHold(bookingId).catch((error: unknown) =>
      showToast(errorText(error, 'booking')),
    );
    refreshEverything(queryClient);
  }

  usePreventRemove(true, ({ data: { action } }) => {
    if (stepBack && BACK_ACTIONS.includes(action.type)) stepBack();
    else void leave(action);
  });

  return () => navigation.dispatch(StackActions.pop());
}
