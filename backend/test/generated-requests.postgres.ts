import { DemoSeeder } from '../src/demo/demo-seeder';
import { usePlainPictures } from './support/plain-pictures';
import {
  OPERATIONS,
  RequestGenerator,
  type Operation,
} from './support/request-generator';
import { startTestApp, type TestApp } from './support/test-app';

const REQUESTS = 10_000;
const SEED = Number(process.env.SEED ?? 1);

let app: TestApp;
const tokens: Record<string, string> = {};
const generate = new RequestGenerator(SEED);

beforeAll(async () => {
  app = await startTestApp();
  await usePlainPictures(app);
  await app.get(DemoSeeder).run({});
  for (const role of ['member', 'agent', 'editor'] as const) {
    tokens[role] = (
      await app.signIn(role, { email: `${role}@example.com` })
    ).token;
  }
});
afterAll(() => app.close());

const asText = (value: unknown) =>
  typeof value === 'string' ? value : JSON.stringify(value);
const resourceOf = (path: string) => /^(\/staff)?\/[\w-]+/.exec(path)![0];

async function call(
  { method, path, access }: Operation,
  address: string,
  query: unknown,
  body?: unknown,
) {
  const pairs = Object.entries(query ?? {}).flatMap(([name, value]) =>
    [value].flat().map((entry) => [name, asText(entry).slice(0, 800)]),
  );
  // Signing out would end the run's own session.
  const token =
    path === '/auth/session'
      ? (await app.signIn()).token
      : (tokens[access === 'staff' ? 'agent' : access] ?? tokens.member);
  const response = await fetch(
    `${app.url}${address}?${new URLSearchParams(pairs.slice(0, 40))}`,
    {
      method: method.toUpperCase(),
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    },
  );
  const text = await response.text();
  const reply = response.headers.get('content-type')?.includes('json')
    ? JSON.parse(text)
    : undefined;
  if (response.ok) generate.learn(resourceOf(path), reply);
  return { status: response.status, reply };
}

function addressFor({ path }: Operation) {
  return path.replace(/\{(\w+)\}/g, (_match, name) => {
    const fitting =
      name === 'id'
        ? generate.idFor(resourceOf(path))
        : name === 'width'
          ? 320
          : generate.idFor(name);
    const text = asText(
      generate.chance(0.05) ? generate.spoiled(fitting) : fitting,
    ).slice(0, 100);
    return encodeURIComponent(Buffer.from(text || 'x').toString());
  });
}

test('10,000 generated requests get no server error, and no unknown field is accepted', async () => {
  const faults: string[] = [];
  const succeeded = new Set<Operation>();
  for (const list of OPERATIONS.filter(
    ({ method, path }) => method === 'get' && !path.includes('{'),
  ))
    await call(list, list.path, {});

  for (let sent = 0; sent < REQUESTS; sent++) {
    const operation = OPERATIONS[sent % OPERATIONS.length];
    const { method, path } = operation;
    const address = addressFor(operation);
    const isEdit = method === 'put' && path.includes('{');
    const saved = isEdit
      ? (await call({ ...operation, method: 'get' }, address, {})).reply
      : undefined;
    let input = generate.fitting(operation.body ?? operation.query, '', saved);

    const takesInput =
      operation.body || Object.keys(operation.query.properties).length > 0;
    // Chat apps and adverts add parameters of their own to a shared link.
    const isStrict = takesInput && !path.endsWith('/share');
    const hasUnknownField = isStrict && generate.chance(0.1);
    if (hasUnknownField) input = { ...input, isAdmin: true };
    else if (takesInput && generate.chance(0.6))
      input = generate.spoiled(input);

    const { status, reply } = await (operation.body
      ? call(operation, address, {}, input)
      : call(operation, address, input));
    const isUnexplained =
      status >= 400 &&
      reply &&
      !(reply.code && reply.message && reply.statusCode === status);
    if (status >= 500 || isUnexplained || (hasUnknownField && status < 400)) {
      faults.push(
        `${status} ${method} ${address} ${JSON.stringify(input).slice(0, 400)}`,
      );
    }
    if (status < 400) succeeded.add(operation);
  }

  expect(faults.slice(0, 30)).toEqual([]);
  // Refusals alone would prove little: most routes must have been got through to.
  expect(succeeded.size / OPERATIONS.length).toBeGreaterThan(0.7);
}, 600_000);
