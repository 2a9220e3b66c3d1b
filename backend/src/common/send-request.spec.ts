import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { sendRequest } from './send-request';

let answer: RequestListener;
const server = createServer((request, response) => answer(request, response));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

function send(timeoutMs = 60_000) {
  const { port } = server.address() as AddressInfo;
  return sendRequest(`http://127.0.0.1:${port}/`, {
    method: 'PUT',
    headers: {},
    body: '京都'.repeat(50_000),
    timeoutMs,
  });
}

it('carries text whole in both directions', async () => {
  answer = (request, response) => request.pipe(response);
  expect(await send()).toEqual({ status: 200, text: '京都'.repeat(50_000) });
});

it('follows no redirect', async () => {
  answer = (_, response) => response.writeHead(307, { Location: '/' }).end();
  expect((await send()).status).toBe(307);
});

it('fails when the reply is cut short', async () => {
  answer = (_, response) => response.write('{', () => response.destroy());
  await expect(send()).rejects.toHaveProperty('code');
});

it.each<[string, RequestListener]>([
  ['never starts', () => {}],
  ['never ends', (_, response) => response.write('{')],
])('gives up on a reply that %s', async (_, listener) => {
  answer = listener;
  await expect(send(100)).rejects.toHaveProperty('code', 'ETIMEDOUT');
});
