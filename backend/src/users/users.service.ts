import { LockMode } from '@mikro-orm/core';
import { Injectable } from '@nestjs/common';
import {
  erasedAddress,
  isErasedAddress,
  isLatinName,
  isPastDate,
  joinLatinName,
  splitLatinName,
  type UpdateProfileDto,
  type UserDto,
} from '@travel-booking/contract';
import { randomUUID } from 'node:crypto';
import { ApiError, invalidInput, notFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Database } from '../database/database';
import { readRows } from '../database/read-rows';
import { User } from './user.entity';

const NO_PUSH = { pushToken: null, pushSessionId: null };

export function memberErased(): ApiError {
  return new ApiError(409, 'member_erased', 'This member’s data was erased.');
}

export function toUserDto(user: User): UserDto {
  return {
    id: user.id,
    authId: user.authId,
    role: user.role,
    email: user.email,
    nameLatin: user.nameLatin,
    familyNameLatin: user.familyNameLatin,
    nameLocal: user.nameLocal,
    birthDate: user.birthDate,
    phone: user.phone,
    locale: user.locale,
    pushToken: user.pushToken,
    notifications: user.notifications,
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}

function wholeName(
  family: string | null | undefined,
  given: string | null,
): string | null {
  if (!family && given) throw invalidInput({ familyNameLatin: 'required' });
  if (!family) return null;
  const name = joinLatinName({ family, given: given ?? '' });
  if (!isLatinName(name)) throw invalidInput({ givenNameLatin: 'latin_name' });
  return name;
}

@Injectable()
export class UsersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async get(id: string): Promise<Readonly<User>> {
    const [user] = await readRows(this.db, User, 'where id = $1', [id]);
    if (!user) throw notFound('account');
    return user;
  }

  findByEmail(email: string): Promise<Readonly<User> | null> {
    return this.db.em.findOne(User, { email: email.toLowerCase() });
  }

  /** A new account has no password: nobody can enter it until the address is proved. */
  findOrCreateByEmail(email: string): Promise<Readonly<User>> {
    return this.db.transaction(async (em) => {
      if (isErasedAddress(email)) throw memberErased();
      // The lock makes an erasure wait for the caller's work, or finish first and free the address.
      const [known] = await readRows(
        this.db,
        User,
        'where email = $1 for key share',
        [email.toLowerCase()],
      );
      if (known) return known;
      await this.db.lockName(email.toLowerCase());
      return (
        (await this.findByEmail(email)) ??
        em.create(User, {
          email: email.toLowerCase(),
          createdAt: this.clock.now(),
        })
      );
    });
  }

  updateProfile(
    id: string,
    { givenNameLatin, notifications, ...changes }: UpdateProfileDto,
    sessionId: string | null = null,
  ): Promise<User> {
    if (changes.birthDate && !isPastDate(changes.birthDate, this.clock.now())) {
      throw invalidInput({ birthDate: 'not_past' });
    }
    if (givenNameLatin !== undefined)
      changes.nameLatin = wholeName(changes.familyNameLatin, givenNameLatin);
    return this.db.transaction(async (em) => {
      const { pushToken } = changes;
      // The phone's last user may have signed out where the server couldn't be told.
      if (pushToken)
        await em.nativeUpdate(User, { pushToken, id: { $ne: id } }, NO_PUSH);
      const user = em.assign(await this.lock(id), changes, {
        ignoreUndefined: true,
      });
      const switched = Object.entries(notifications ?? {}).filter(
        ([, isOn]) => typeof isOn === 'boolean',
      );
      user.notifications = {
        ...user.notifications,
        ...Object.fromEntries(switched),
      };
      if (pushToken !== undefined) user.pushSessionId = sessionId;
      user.familyNameLatin =
        user.nameLatin &&
        splitLatinName(user.nameLatin, user.familyNameLatin).family;
      return user;
    });
  }

  /** Asking again keeps the first request's place in the queue. */
  requestDeletion(id: string): Promise<User> {
    return this.db.transaction(async () => {
      const user = await this.lock(id);
      user.deletionRequestedAt ??= this.clock.now();
      return user;
    });
  }

  /** Drops the push token, unless the session that gave it is among `liveSessionIds`. */
  async dropPushToken(id: string, liveSessionIds: string[]): Promise<void> {
    await this.db.em.nativeUpdate(
      User,
      {
        id,
        pushToken: { $ne: null },
        $or: [
          { pushSessionId: null },
          { pushSessionId: { $nin: liveSessionIds } },
        ],
      },
      NO_PUSH,
    );
  }

  /** Leaves an account that names nobody and that nobody can enter. */
  async anonymise(id: string): Promise<void> {
    await this.db.em.nativeUpdate(User, id, {
      email: erasedAddress(id),
      authId: randomUUID(),
      role: 'member',
      passwordHash: null,
      nameLatin: null,
      familyNameLatin: null,
      nameLocal: null,
      birthDate: null,
      phone: null,
      ...NO_PUSH,
      deletionRequestedAt: null,
    });
  }

  /** For fields that the server sets, never a request. */
  update(
    id: string,
    changes: Partial<
      Pick<User, 'role' | 'passwordHash' | 'locale' | 'deletionRequestedAt'>
    >,
  ): Promise<User> {
    return this.db.transaction(async (em) =>
      Object.assign(await em.findOneOrFail(User, id), changes),
    );
  }

  /** For a member's own changes, so that one that an erasure overtakes stores nothing. */
  private async lock(id: string): Promise<User> {
    const user = await this.db.em.findOneOrFail(User, id, {
      lockMode: LockMode.PESSIMISTIC_WRITE,
    });
    if (isErasedAddress(user.email)) throw memberErased();
    return user;
  }
}
