import { onlineManager } from '@tanstack/react-query';
import axios, {
  type AxiosError,
  type AxiosResponse,
  CanceledError,
  isAxiosError,
} from 'axios';
import { noteReply, noteRequest, noteSilence } from './connection';
import { serverUrl } from './device/server-address';
import { currentLocale } from './i18n';
import { RequestError } from './request-error';
import { noteServerDate } from './server-clock';

const TIMEOUT_MS = 15_000;

interface SessionHooks {
  getToken: () => string | null;
  onUnauthorized: (code: string, reason?: string) => void;
}

let session: SessionHooks = { getToken: () => null, onUnauthorized: () => {} };

export function connectSession(hooks: SessionHooks): void {
  session = hooks;
}

export const apiClient = axios.create({
  baseURL: serverUrl,
  timeout: TIMEOUT_MS,
  // Repeats a key for each item of a list: `facilities=spa&facilities=pool`.
  paramsSerializer: { indexes: null },
});

const bearer = (): string | undefined => {
  const token = session.getToken();
  return token ? `Bearer ${token}` : undefined;
};

function belongsToEndedSession({ config }: AxiosResponse): boolean {
  return (
    Boolean(config.headers.Authorization) &&
    config.headers.Authorization !== bearer()
  );
}

/** The server's `{code, fields}`, which a download receives as bytes. */
function errorBody({
  data,
}: AxiosResponse):
  { code?: string; fields?: Record<string, string> } | undefined {
  if (!(data instanceof ArrayBuffer) && typeof data !== 'string') return data;
  try {
    return JSON.parse(
      typeof data === 'string' ? data : new TextDecoder().decode(data),
    );
  } catch {
    return undefined;
  }
}

function toRequestError({ response, code }: AxiosError): RequestError {
  if (!response) {
    noteSilence();
    if (!onlineManager.isOnline()) return new RequestError('offline');
    return new RequestError(
      code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'network',
    );
  }
  const body = errorBody(response);
  // Without a code the reply came from something in between, so its status means nothing.
  if (typeof body?.code !== 'string') return new RequestError('network');
  noteReply(response.config);
  if (
    response.status === 401 &&
    response.config.headers.Authorization &&
    !belongsToEndedSession(response)
  ) {
    session.onUnauthorized(body.code, body.fields?.session);
  }
  return new RequestError(body.code, response.status, body.fields);
}

apiClient.interceptors.request.use((config) => {
  config.headers.Authorization ??= bearer();
  config.headers['Accept-Language'] = currentLocale();
  noteRequest(config);
  return config;
});

apiClient.interceptors.response.use(
  (response) => {
    const {
      date,
      'content-type': type,
      'cache-control': caching,
    } = response.headers;
    // Hotel and airport Wi-Fi answers every address with its own login page.
    if (
      response.config.responseType !== 'text' &&
      String(type).includes('text/html')
    )
      throw new RequestError('network');
    // One that may have come from a cache says nothing of the network or the time.
    if (!/max-age=[1-9]/.test(String(caching))) {
      noteReply(response.config);
      if (date) noteServerDate(String(date));
    }
    // A reply that outlives its session must not be stored under the next one.
    if (belongsToEndedSession(response))
      throw new RequestError('session_changed');
    return response;
  },
  (error: unknown) => {
    throw isAxiosError(error) && !(error instanceof CanceledError)
      ? toRequestError(error)
      : error;
  },
);

/** While the device says it is offline, asks the server whether that is still so. */
export async function checkConnection(): Promise<void> {
  if (!onlineManager.isOnline()) await apiClient.get('/health').catch(() => {});
}
