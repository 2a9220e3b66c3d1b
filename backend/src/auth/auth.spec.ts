import { DAY_MS, HOUR_MS, MINUTE_MS } from '@travel-booking/contract';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { startTestApp, type TestApp } from '../../test/support/test-app';
import { User } from '../users/user.entity';
import { UsersService } from '../users/users.service';
import { AuthorizationCodesService } from './authorization-codes.service';
import { CredentialsService } from './credentials.service';
import { SessionsService } from './sessions.service';

const PASSWORD = 'correct horse';
const REDIRECT = 'tabiji://signed-in';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp({
    env: { SESSION_DAYS: '30', TRUSTED_PROXIES: '1' },
  });
});
afterAll(() => app.close());

const newEmail = () => `${randomUUID()}@example.com`;

/** One visit to the sign-in page, as the app opens it. */
function visit(overrides = {}) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = {
    response_type: 'code',
    client_id: 'app',
    redirect_uri: REDIRECT,
    code_challenge: createHash('sha256')
      .update(codeVerifier)
      .digest('base64url'),
    code_challenge_method: 'S256',
    state: 'a b&c',
    ...overrides,
  };
  return {
    open: () => app.guest.get('/auth/authorize').query(query),
    post: (step: string, form: object) =>
      app.guest.post(`/auth/${step}`).query(query).type('form').send(form),
    redeem: (location: string, changes = {}) =>
      app.guest.post('/auth/session').send({
        code: new URL(location).searchParams.get('code'),
        codeVerifier,
        redirectUri: REDIRECT,
        ...changes,
      }),
  };
}

async function mailedCode(email: string) {
  app.clock.advance(1000);
  await visit().post('code', { email }).expect(200);
  const [mail] = await app.mailTo(email.trim().toLowerCase());
  return /\d{6}/.exec(mail.text)![0];
}

async function signUp(email: string, password = PASSWORD) {
  const page = visit();
  const { headers } = await page
    .post('password', { email, password, code: await mailedCode(email) })
    .expect(303);
  return (await page.redeem(headers.location).expect(200)).body;
}

const signIn = (email: string, password = PASSWORD, network = '127.0.0.1') =>
  app.guest
    .post('/auth/session')
    .set('X-Forwarded-For', network)
    .send({ email, password });
const refusal = async (token: string) =>
  (await app.client(token).get('/me').expect(401)).body.code;

describe('signing up', () => {
  test('takes an address as typed, and stores only an argon2id hash', async () => {
    const { token, user } = await signUp('Hana.Sato@Example.com ');
    expect(user).toMatchObject({
      email: 'hana.sato@example.com',
      role: 'member',
    });
    expect(JSON.stringify(user)).not.toContain('argon2');
    expect((await app.db.em.findOneOrFail(User, user.id)).passwordHash).toMatch(
      /^\$argon2id\$/,
    );
    await app.client(token).get('/me').expect(200);
    await signIn('HANA.SATO@example.com').expect(200);
  });

  test('an address that staff recorded opens only with its mailed code', async () => {
    const email = newEmail();
    const { id } = await app.get(UsersService).findOrCreateByEmail(email);
    const code = await mailedCode(email);
    await visit()
      .post('password', {
        email,
        password: 'not my address',
        code: code === '000000' ? '000001' : '000000',
      })
      .expect(400);
    await signIn(email, 'not my address').expect(401);
    expect((await signUp(email)).user.id).toBe(id);
  });

  test('a code works once, for 15 minutes, and for five tries', async () => {
    const attempt = (email: string, code: string) =>
      visit().post('password', { email, code, password: PASSWORD });
    const [used, late, guessed] = [newEmail(), newEmail(), newEmail()];
    const usedCode = await mailedCode(used);
    await attempt(used, usedCode).expect(303);
    await attempt(used, usedCode).expect(400);

    const guessedCode = await mailedCode(guessed);
    for (let guess = 1; guess <= 5; guess++) {
      await attempt(
        guessed,
        String((Number(guessedCode) + guess) % 1e6).padStart(6, '0'),
      ).expect(400);
    }
    await attempt(guessed, guessedCode).expect(400);

    const lateCode = await mailedCode(late);
    app.clock.advance(15 * MINUTE_MS);
    expect((await attempt(late, lateCode).expect(400)).text).toContain(
      'no longer works',
    );
  });

  test('a double tap on Save signs in, and nothing else can use the code again', async () => {
    const email = newEmail();
    const form = { email, code: await mailedCode(email), password: PASSWORD };
    const page = visit();
    const taps = await Promise.all(
      Array.from({ length: 6 }, () => page.post('password', form).expect(303)),
    );
    await page.redeem(taps[5].headers.location).expect(200);
    await page
      .post('password', { ...form, password: 'another password' })
      .expect(400);
    await visit().post('password', form).expect(400);
    await signIn(email).expect(200);
  });

  test('the address is filled in from the app, and follows to “Forgot your password?”', async () => {
    await visit({ login_hint: 'hana@example.com' })
      .open()
      .expect(200, /value="hana@example.com"/);
    const { headers } = await visit({ view: 'reset' })
      .post('authorize', { email: 'Taro@example.com', password: 'secret' })
      .expect(303);
    expect(headers.location).not.toContain('secret');
    await app.guest
      .get(headers.location)
      .expect(200, /Reset your password[^]*value="taro@example.com"/);
  });

  test('a short password is refused beside its field, and the code still works', async () => {
    const email = newEmail();
    const code = await mailedCode(email);
    const { text } = await visit({ ui_locales: 'ja' })
      .post('password', { email, code, password: 'short' })
      .expect(400);
    expect(text).toContain('10〜200文字');
    expect(text).toContain(`value="${code}"`);
    const fullWidth = code.replace(
      /\d/g,
      (digit) => '０１２３４５６７８９'[Number(digit)],
    );
    await visit()
      .post('password', { email, code: fullWidth, password: PASSWORD })
      .expect(303);
  });

  test('what was typed comes back as text', async () => {
    const { text } = await visit()
      .post('code', { email: '"><b>hi' })
      .expect(400);
    expect(text).toContain('value="&quot;&gt;&lt;b&gt;hi"');
  });
});

describe('the authorization code', () => {
  let email: string;
  beforeAll(() => signUp((email = newEmail())));
  const grant = async () => {
    const page = visit();
    const { location } = (
      await page.post('sign-in', { email, password: PASSWORD }).expect(303)
    ).headers;
    return {
      location,
      redeem: (changes = {}) => page.redeem(location, changes),
    };
  };

  test('comes back with the state and works once', async () => {
    const { location, redeem } = await grant();
    expect(new URL(location).searchParams.get('state')).toBe('a b&c');
    await redeem().expect(200);
    await redeem().expect(401);
  });

  test('needs its own verifier and address, in time', async () => {
    await (await grant()).redeem({ codeVerifier: 'x'.repeat(43) }).expect(401);
    await (
      await grant()
    )
      .redeem({ redirectUri: 'tabiji://elsewhere' })
      .expect(401);
    const late = await grant();
    app.clock.advance(5 * MINUTE_MS);
    await late.redeem().expect(401);
  });

  test('goes only to the app', async () => {
    await visit({ redirect_uri: `${app.settings.publicUrl}/app/signed-in` })
      .open()
      .expect(200);
    const elsewhere = [
      'https://other.example/app/',
      `${app.settings.publicUrl}/outbox`,
      `${app.settings.publicUrl}@other.example/app/`,
      'javascript:1',
      'app',
    ];
    for (const address of elsewhere) {
      await visit({ redirect_uri: address })
        .post('sign-in', { email, password: PASSWORD })
        .expect(400);
    }
    await visit({ code_challenge_method: 'plain' }).open().expect(400);
    await app.guest
      .get('/auth/authorize')
      .set('Accept-Language', 'ja-JP,ja;q=0.9')
      .expect(400, /<html lang="ja"/);
  });
});

describe('a session', () => {
  test('ends at once on sign-out, leaving the others', async () => {
    const email = newEmail();
    const [first, second] = [
      (await signUp(email)).token,
      (await signIn(email)).body.token,
    ];
    await app.client(first).delete('/auth/session').expect(204);
    expect(await refusal(first)).toBe('session_revoked');
    await app.client(second).get('/me').expect(200);
  });

  test('takes its push token with it, and leaves that of another phone', async () => {
    const member = await app.signIn();
    const openSession = async () =>
      app.client(await app.get(SessionsService).open(await stored(member.id)));
    const stored = (id: string) => app.get(UsersService).get(id);
    const tokenNow = async () => (await stored(member.id)).pushToken;
    const register = (phone: typeof member.http) =>
      phone.patch('/me').send({ pushToken: 'phone-1' }).expect(200);
    const signOut = (phone: typeof member.http) =>
      phone.delete('/auth/session').expect(204);

    await register(member.http);
    await signOut(await openSession());
    expect(await tokenNow()).toBe('phone-1');
    await signOut(member.http);
    expect(await tokenNow()).toBeNull();

    // Its session expired, and the member signed in again before signing out.
    await register(await openSession());
    app.clock.advance(31 * DAY_MS);
    await signOut(await openSession());
    expect(await tokenNow()).toBeNull();

    // As a password reset does.
    await register(await openSession());
    await app
      .get(SessionsService)
      .end({ userId: member.id, reason: 'password_changed' });
    expect(await tokenNow()).toBeNull();

    // Someone else signs in on the phone.
    await register(await openSession());
    const next = await app.signIn();
    await register(next.http);
    expect(await tokenNow()).toBeNull();
    expect((await stored(next.id)).pushToken).toBe('phone-1');
  });

  test('ends on a reset, with the old password', async () => {
    const email = newEmail();
    const { token } = await signUp(email);
    const warnings = async () =>
      (await app.mailTo(email)).filter(({ subject }) =>
        subject.includes('password was changed'),
      );
    expect(await warnings()).toHaveLength(0);
    await signUp(email, 'another password');
    expect((await app.client(token).get('/me').expect(401)).body).toMatchObject(
      {
        code: 'session_revoked',
        fields: { session: 'password_changed' },
      },
    );
    expect(await warnings()).toHaveLength(1);
    await signIn(email).expect(401);
    await signIn(email, 'another password').expect(200);
  });

  test('is not granted to a sign-in that a reset overtakes', async () => {
    const email = newEmail();
    await signUp(email);
    let resets = 0;
    const password = () => `${PASSWORD}${'!'.repeat(resets)}`;
    function resetAfterNext(service: any, check: string) {
      const real = service[check].bind(service);
      jest.spyOn(service, check).mockImplementationOnce(async (...given) => {
        const proof = await real(...given);
        resets++;
        await signUp(email, password());
        return proof;
      });
    }
    const page = visit();
    const submit = () => page.post('sign-in', { email, password: password() });

    resetAfterNext(app.get(CredentialsService), 'checkPassword');
    await signIn(email, password()).expect(401);
    resetAfterNext(app.get(CredentialsService), 'checkPassword');
    await submit().expect(401);
    const { headers } = await submit().expect(303);
    resetAfterNext(app.get(AuthorizationCodesService), 'redeem');
    await page.redeem(headers.location).expect(401);

    expect(resets).toBe(3);
    await signIn(email, password()).expect(200);
    jest.restoreAllMocks();
  });

  test('stays its own among requests that arrive together', async () => {
    const people = [
      await app.signIn(),
      await app.signIn(),
      await app.signIn('agent'),
    ];
    const callers = Array.from({ length: 60 }, (_, turn) => people[turn % 3]);
    const answers = await Promise.all(
      callers.map(
        async ({ http }) => (await http.get('/me').timeout(30_000)).body.id,
      ),
    );
    expect(answers).toEqual(callers.map(({ id }) => id));
  });

  test('follows a change of role at once', async () => {
    const agent = await app.signIn('agent');
    await agent.http.get('/staff/deletion-requests').expect(200);
    await app.get(UsersService).update(agent.id, { role: 'member' });
    await agent.http.get('/staff/deletion-requests').expect(403);
  });

  test('tells expiry from revocation and from a token that is not ours', async () => {
    const { token } = await app.signIn();
    expect(await refusal(`${token}x`)).toBe('sign_in_required');
    app.clock.advance(30 * DAY_MS);
    expect(await refusal(token)).toBe('token_expired');
  });
});

describe('throttling', () => {
  test('treats known and unknown addresses alike, and spares the rest of a tour group', async () => {
    const [known, unknown, companion] = [newEmail(), newEmail(), newEmail()];
    await signUp(known);
    await signUp(companion);
    const guesses = async (email: string) => {
      const replies = [];
      for (let guess = 0; guess < 11; guess++)
        replies.push((await signIn(email, 'wrong')).body);
      return replies;
    };
    const replies = await guesses(known);
    expect(replies.map(({ statusCode }) => statusCode)).toEqual([
      ...Array(10).fill(401),
      429,
    ]);
    expect(await guesses(unknown)).toEqual(replies);

    for (let turn = 0; turn < 12; turn++) await signIn(companion).expect(200);
    await signIn(known, PASSWORD, '127.0.0.2').expect(200);
    app.clock.advance(15 * MINUTE_MS);
    await signIn(known).expect(200);
  });

  test('a reset ends the lockout', async () => {
    const email = newEmail();
    await signUp(email);
    for (let guess = 0; guess < 10; guess++) await signIn(email, 'wrong');
    await signIn(email).expect(429);
    await signUp(email, 'another password');
    await signIn(email, 'another password').expect(200);
  });

  test('mails one address five codes an hour', async () => {
    const email = newEmail();
    for (let turn = 0; turn < 5; turn++) await mailedCode(email);
    await visit()
      .post('code', { email })
      .expect(429, /can’t send another code[^]*id="code"/);
    expect(await app.mailTo(email)).toHaveLength(1);
    app.clock.advance(HOUR_MS);
    await visit().post('code', { email }).expect(200);
  });
});

describe('the profile', () => {
  test('keeps the notification switches that two phones change at once', async () => {
    const { http } = await app.signIn();
    await Promise.all(
      ['messages', 'reminders', 'bookings'].map((kind) =>
        http
          .patch('/me')
          .send({ notifications: { [kind]: false } })
          .expect(200),
      ),
    );
    expect((await http.get('/me')).body.notifications).toEqual({
      bookings: false,
      messages: false,
      itinerary: true,
      reminders: false,
    });
  });

  test('is taken as people type it', async () => {
    const { http } = await app.signIn();
    await http
      .patch('/me')
      .send({
        familyNameLatin: 'van der Berg',
        givenNameLatin: 'ＪＯＳ',
        birthDate: '1990年4月2日',
        phone: '０９０－１２３４－５６７８',
      })
      .expect(200);
    await http.patch('/me').send({ nameLocal: '花' }).expect(200);
    expect((await http.get('/me')).body).toMatchObject({
      nameLatin: 'VAN DER BERG JOS',
      familyNameLatin: 'VAN DER BERG',
      nameLocal: '花',
      birthDate: '1990-04-02',
      phone: '090-1234-5678',
    });
  });

  test.each([
    [{ nameLatin: '佐藤' }, { nameLatin: 'latin_name' }],
    [
      { familyNameLatin: 'A'.repeat(30), givenNameLatin: 'B'.repeat(10) },
      { givenNameLatin: 'latin_name' },
    ],
    [
      { familyNameLatin: '', givenNameLatin: 'HANA' },
      { familyNameLatin: 'required' },
    ],
    [{ birthDate: '2100-01-01' }, { birthDate: 'not_past' }],
    [{ role: 'agent' }, { role: 'unknown_field' }],
  ])('refuses %j and changes nothing', async (changes, fields) => {
    const { http } = await app.signIn();
    const before = (await http.get('/me')).body;
    expect(
      (
        await http
          .patch('/me')
          .send({ nameLocal: '花', ...changes })
          .expect(400)
      ).body.fields,
    ).toEqual(fields);
    expect((await http.get('/me')).body).toEqual(before);
  });
});
