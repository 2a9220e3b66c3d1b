import {
  LEG_DIRECTIONS,
  localized,
  type BookedLegDto,
  type HistoryLinesDto,
  type Locale,
} from '@travel-booking/contract';
import type { Traveller } from '../../bookings/traveller.entity';
import type { TripPlan } from '../../bookings/trip-plan';
import { legWords, partyWords } from '../notices/trip-words';

const LABELS = {
  outbound: { en: 'Out', ja: '往路' },
  return: { en: 'Back', ja: '復路' },
  plan: { en: 'Room', ja: 'お部屋' },
  rooms: { en: 'Rooms', ja: '部屋割り' },
  removed: { en: 'No longer travelling', ja: '取消のご旅行者' },
  added: { en: 'Added', ja: '追加のご旅行者' },
  moved: { en: 'Another room', ja: 'お部屋の移動' },
  name: { en: 'Name', ja: 'お名前' },
  birthDate: { en: 'Birth date', ja: '生年月日' },
  contact: { en: 'Contact', ja: 'ご連絡先' },
  member: { en: 'Member', ja: '会員' },
  waived: { en: 'Fee waived', ja: '取消料の免除' },
};

type Words = (locale: Locale) => string;

/** One line of a booking's history. With a `before`, it is left out where that reads the same. */
export interface Line {
  label: keyof typeof LABELS;
  before?: Words;
  after: Words;
}

export function historyLines(lines: Line[]): HistoryLinesDto {
  const changed = lines.filter(
    ({ before, after }) => before?.('en') !== after('en'),
  );
  const inLocale = (locale: Locale): string[] =>
    changed.map(({ label, before, after }) => {
      const [name, now, was] = [
        LABELS[label][locale],
        after(locale),
        before?.(locale),
      ];
      return locale === 'ja'
        ? `${name}：${now}${was ? `（変更前：${was}）` : ''}`
        : `${name}: ${now}${was ? ` (was ${was})` : ''}`;
    });
  return { en: inLocale('en'), ja: inLocale('ja') };
}

function rideWords(leg: BookedLegDto | null): Words {
  return (locale) =>
    leg
      ? `${legWords(leg, locale)} ${localized(leg, 'travelClass', locale)}`
      : '';
}

function planWords({ roomPlan }: TripPlan): Words {
  return (locale) => (roomPlan ? localized(roomPlan, 'name', locale) : '');
}

function roomsWords({ roomPlan, rooms }: TripPlan): Words {
  return (locale) =>
    roomPlan ? rooms.map((room) => partyWords(room, locale)).join(' / ') : '';
}

export function changeLines(
  before: TripPlan,
  after: TripPlan,
  people: Record<'leaving' | 'added' | 'moved', Pick<Traveller, 'nameLatin'>[]>,
): HistoryLinesDto {
  const named = (label: Line['label'], who: typeof people.added): Line[] =>
    who.map(({ nameLatin }) => ({ label, after: () => nameLatin }));
  return historyLines([
    ...LEG_DIRECTIONS.map((direction) => ({
      label: direction,
      before: rideWords(before[`${direction}Leg`]),
      after: rideWords(after[`${direction}Leg`]),
    })),
    { label: 'plan', before: planWords(before), after: planWords(after) },
    ...named('removed', people.leaving),
    ...named('added', people.added),
    ...named('moved', people.moved),
    { label: 'rooms', before: roomsWords(before), after: roomsWords(after) },
  ]);
}
