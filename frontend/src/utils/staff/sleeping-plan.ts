import { type RoomParty, roomsFor } from '@travel-booking/contract';

const KINDS = ['adults', 'children', 'infants'] as const;

export interface SleepingPlan {
  rooms: RoomParty[];
  /** Each traveller's room, from 0. */
  roomOf: number[];
}

/** The party shared evenly among the rooms, but for those who were put in a room. `picked` lists adults, children, then infants. */
export function sleepingPlan(
  party: RoomParty,
  sleeps: number | undefined,
  roomCount: number | undefined,
  picked: (number | undefined)[],
): SleepingPlan {
  const even = roomsFor(party, sleeps, roomCount);
  const people = KINDS.flatMap((kind) =>
    even.flatMap((room, index) =>
      Array.from({ length: room[kind] }, () => ({ kind, room: index })),
    ),
  );
  const roomOf = people.map(({ room }, position) => {
    const wanted = picked[position] ?? room;
    return wanted < even.length ? wanted : room;
  });
  const rooms = even.map(() => ({ adults: 0, children: 0, infants: 0 }));
  people.forEach(({ kind }, position) => rooms[roomOf[position]][kind]++);
  return { rooms, roomOf };
}
