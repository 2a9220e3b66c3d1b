import { onlineManager } from '@tanstack/react-query';
import axios, {
  type AxiosError,
  type AxiosResponse,
  CanceledError,
  isAxiosError,
} from 'axios';
import { serverUrl } from './device/server-address';
import { currentLocale } from './i18n';
import { RequestError } from './request-error';
import { noteServerDate } from './server-clock';

const TIMEOUT_MS = 15_000;

interface SessionHooks {
  getToken: () => string | null;
  onUnauthorized: (code: string) => void;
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
  if (!response)
    return new RequestError(
      code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'network',
    );
  const body = errorBody(response);
  // Without a code the reply came from something in between, so its status means nothing.
  if (typeof body?.code !== 'string') return new RequestError('network');
  if (
    response.status === 401 &&
    response.config.headers.Authorization &&
    !belongsToEndedSession(response)
  ) {
    session.onUnauthorized(body.code);
  }
  return new RequestError(body.code, response.status, body.fields);
}

apiClient.interceptors.request.use((config) => {
  if (!onlineManager.isOnline()) throw new RequestError('offline');
  config.headers.Authorization ??= bearer();
  config.headers['Accept-Language'] = currentLocale();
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
    // A reply that outlives its session must not be stored under the next one.
    if (belongsToEndedSession(response))
      throw new RequestError('session_changed');
    if (date && !/max-age=[1-9]/.test(String(caching)))
      noteServerDate(String(date));
    return response;
  },
  (error: unknown) => {
    throw isAxiosError(error) && !(error instanceof CanceledError)
      ? toRequestError(error)
      : error;
  },
);
