import { request as requestHttp } from 'node:http';
import { request as requestHttps } from 'node:https';

export interface OutgoingRequest {
  method: string;
  headers: Record<string, string>;
  body?: string;
  /** For the whole exchange, the reply's last byte included. */
  timeoutMs: number;
}

export interface Reply {
  status: number;
  text: string;
}

/** One HTTP exchange on a kept-alive connection, following no redirect. `fetch` takes three times the CPU. */
export function sendRequest(
  url: string,
  { method, headers, body, timeoutMs }: OutgoingRequest,
): Promise<Reply> {
  const address = new URL(url);
  const send = address.protocol === 'https:' ? requestHttps : requestHttp;
  return new Promise((resolve, reject) => {
    const request = send(address, { method, headers }, (reply) => {
      let text = '';
      reply
        .setEncoding('utf8')
        .on('data', (piece: string) => (text += piece))
        .on('end', () => resolve({ status: reply.statusCode!, text }))
        .on('error', reject);
    });
    const deadline = setTimeout(
      () =>
        request.destroy(
          Object.assign(new Error('No reply in time.'), { code: 'ETIMEDOUT' }),
        ),
      timeoutMs,
    );
    request
      .on('error', reject)
      .on('close', () => clearTimeout(deadline))
      .end(body);
  });
}
