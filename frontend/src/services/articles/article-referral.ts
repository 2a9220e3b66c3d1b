import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@travel-booking/contract';
import { serverNow } from '../server-clock';
import { countArticle } from './articles-service';

/** Only the device knows which article led to a booking; the server gets a count. Stored, since paying leaves the app. */
const KEY = 'article-referral';

interface Referral {
  articleId: string;
  at: number;
}

export function noteChipTap(articleId: string): void {
  countArticle(articleId, 'chipTaps');
  const referral: Referral = { articleId, at: serverNow() };
  AsyncStorage.setItem(KEY, JSON.stringify(referral)).catch(() => {});
}

export function forgetReferral(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}

/** Counts a paid booking, once, for the article that was last tapped in the day before it was made. */
export async function noteBooking(createdAt: string): Promise<void> {
  const referral: Referral | null = JSON.parse(
    (await AsyncStorage.getItem(KEY)) ?? 'null',
  );
  const waited = referral ? Date.parse(createdAt) - referral.at : -1;
  if (!referral || waited < 0 || waited > DAY_MS) return;
  await forgetReferral();
  countArticle(referral.articleId, 'bookings');
}
