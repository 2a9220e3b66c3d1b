import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, type NoticeDto, todayInJapan } from '@travel-booking/contract';
import { randomUUID } from 'expo-crypto';
import {
  type PlannedReminder,
  reminderName,
} from '../../utils/messages/reminder-plan';
import { deviceNotifications } from '../device/notifications';
import { fetchNotices } from './notices-service';
import { serverNow } from '../server-clock';

const LEDGER_KEY = 'push-ledger/1';
const REMEMBERED = 200;
/** After a long time away, the rest wait in the list. */
const MAX_AT_ONCE = 3;

export interface PushGateway {
  /** Asks for permission. Gives this device's token, or null if refused. */
  register(): Promise<string | null>;
  /** Returns the way to stop listening. */
  onNotice(listener: (notice: NoticeDto) => void): () => void;
}

interface Ledger {
  token: string;
  /** Names of the notices already dealt with, oldest first. */
  raised: string[];
  /** When each reminder that the device holds, or has lately shown, is due. */
  scheduled: Record<string, number>;
}

export function noticeName({
  id,
  kind,
  bookingId,
  dedupeKey,
}: NoticeDto): string {
  return kind === 'reminder' ? reminderName(bookingId, dedupeKey) : id;
}

/** "Tomorrow" is true only on the day it was said. */
function isStillNews({ kind, sentAt, readAt }: NoticeDto): boolean {
  if (readAt) return false;
  return (
    kind !== 'reminder' ||
    todayInJapan(new Date(sentAt)) === todayInJapan(new Date(serverNow()))
  );
}

async function readLedger(): Promise<Ledger> {
  const blank: Ledger = {
    token: `local:${randomUUID()}`,
    raised: [],
    scheduled: {},
  };
  try {
    return {
      ...blank,
      ...JSON.parse((await AsyncStorage.getItem(LEDGER_KEY)) ?? '{}'),
    };
  } catch {
    return blank;
  }
}

/** Needs no vendor: it raises notices from the in-app list, and leaves reminders with the device. */
export class LocalPushGateway implements PushGateway {
  private readonly listeners = new Set<(notice: NoticeDto) => void>();
  private latestWork: Promise<unknown> = Promise.resolve();

  async register(): Promise<string | null> {
    if ((await deviceNotifications.requestPermission()) !== 'granted')
      return null;
    return this.withLedger(async ({ token }) => token);
  }

  onNotice(listener: (notice: NoticeDto) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Raises what is new in the list. A check that fails is made good by the next. */
  async check(announcedId?: string): Promise<void> {
    const page = await fetchNotices().catch(() => null);
    if (!page) return;
    await this.withLedger(async (ledger) => {
      const unseen = page.items
        .filter((notice) => !ledger.raised.includes(noticeName(notice)))
        .reverse();
      ledger.raised = [...ledger.raised, ...unseen.map(noticeName)].slice(
        -REMEMBERED,
      );
      const due = unseen
        .filter(
          (notice) =>
            notice.pushed && (notice.id === announcedId || isStillNews(notice)),
        )
        .filter((notice) => !(noticeName(notice) in ledger.scheduled));
      for (const notice of due.slice(-MAX_AT_ONCE))
        this.listeners.forEach((listener) => listener(notice));
    }).catch(() => {});
  }

  /** For a background task, which may have no screen to listen, and must not end before `raise` has. */
  async checkUnattended(
    raise: (notice: NoticeDto) => Promise<unknown>,
  ): Promise<void> {
    if (this.listeners.size > 0) return this.check();
    const raising: Promise<unknown>[] = [];
    const stop = this.onNotice((notice) => raising.push(raise(notice)));
    await this.check();
    stop();
    await Promise.all(raising);
  }

  /** Makes the device's scheduled reminders exactly these. */
  scheduleReminders(plan: PlannedReminder[]): Promise<void> {
    return this.withLedger(async ({ raised, scheduled }) => {
      const now = Date.now();
      const wanted = plan.filter(
        ({ name, at }) => at > now && !raised.includes(name),
      );
      for (const [name, at] of Object.entries(scheduled)) {
        const isWithdrawn =
          at > now && !plan.some((reminder) => reminder.name === name);
        if (isWithdrawn) await deviceNotifications.cancel(name);
        if (isWithdrawn || at < now - 2 * DAY_MS) delete scheduled[name];
      }
      for (const { at, bookingId, ...text } of wanted) {
        await deviceNotifications.schedule(
          { ...text, target: { kind: 'reminder', bookingId } },
          at,
        );
        scheduled[text.name] = at;
      }
    });
  }

  wipe(): Promise<void> {
    return this.inTurn(async () => {
      await AsyncStorage.removeItem(LEDGER_KEY);
      await deviceNotifications.clear();
    });
  }

  private withLedger<Result>(
    work: (ledger: Ledger) => Promise<Result>,
  ): Promise<Result> {
    return this.inTurn(async () => {
      const ledger = await readLedger();
      try {
        return await work(ledger);
      } finally {
        await AsyncStorage.setItem(LEDGER_KEY, JSON.stringify(ledger));
      }
    });
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.latestWork.then(work);
    this.latestWork = result.catch(() => {});
    return result;
  }
}

export const pushGateway = new LocalPushGateway();
