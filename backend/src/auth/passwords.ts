import { argon2id, hash, verify } from 'argon2';
import { nativeWorkQueue } from '../common/native-work';

const inTurn = nativeWorkQueue();

const COST = {
  type: argon2id,
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
} as const;

// A Japanese keyboard may type the same password in full width.
function asTyped(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(asTyped(password), COST));
}

/** Takes as long for an address with no password, so timing tells nobody who has one. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash)
    return inTurn(() => verify(passwordHash, asTyped(password)));
  await hashPassword(password);
  return false;
}
