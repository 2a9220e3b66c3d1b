import { useState } from 'react';
import { type SendOnce, sendingOnce } from '../../services/staff/send-once';

/** Sends a screen's write so that pressing again, after a lost reply, never does it twice. */
export function useSendOnce(): SendOnce {
  return useState(sendingOnce)[0];
}
