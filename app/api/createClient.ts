import axios, {
  type AxiosAdapter,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { ApiError, hasCode } from './errors';
import { readFailure } from './readFailure';

const API_ROOT = '/api/v1';
const TIMEOUT_MS = 15_000;
const WEAK_LINK_BYTES_PER_MS = 8;
const LONGEST_DRAIN_MS = 75_000;

/**
 * Upload progress counts bytes handed to the system's buffer, which can hold a whole photo.
 * After the last progress event, allow 1 s for each 8 kB that may still be buffered.
 */
const drainMs = (bytes: number): number =>
  Math.min(bytes / WEAK_LINK_BYTES_PER_MS, LONGEST_DRAIN_MS);

export interface Credentials {
  serverUrl: string;
  token: string | null;
}

export interface ClientOptions {
  credentials: () => Credentials;
  onSignedOut?: (message: string) => void;
  onNotAMember?: () => void;
  onServerTime?: (epochMs: number) => void;
  adapter?: AxiosAdapter;
  timeoutMs?: number;
}

export interface CallOptions {
  params?: object;
  signal?: AbortSignal;
}

export interface TransferOptions extends CallOptions {
  onProgress?: (fraction: number) => void;
}

type Write = <Reply = void>(
  path: string,
  body?: unknown,
  options?: CallOptions,
) => Promise<Reply>;

export interface ApiClient {
  get<Reply>(path: string, options?: CallOptions): Promise<Reply>;
  post: Write;
  put: Write;
  patch: Write;
  delete: Write;
  upload<Reply>(
    path: string,
    form: FormData,
    options?: TransferOptions,
  ): Promise<Reply>;
  download(
    path: string,
    options?: TransferOptions,
  ): Promise<{ bytes: ArrayBuffer; mime: string }>;
  /** A client tied to the session of this moment, for work that must never go out under another. */
  pinned(): ApiClient;
  locate(path: string): { url: string; headers: Record<string, string> };
}

function locate(
  { serverUrl, token }: Credentials,
  path: string,
): ReturnType<ApiClient['locate']> {
  const root = path.startsWith(`${API_ROOT}/`) ? '' : API_ROOT;
  return {
    url: `${serverUrl}${root}${path}`,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  };
}

/** Imports nothing from React Native, so that it also runs under Node. */
export function createClient(
  options: ClientOptions,
  pin?: Credentials,
): ApiClient {
  const { credentials, adapter, timeoutMs = TIMEOUT_MS } = options;
  const http = axios.create({
    validateStatus: null,
    ...(adapter && { adapter }),
  });

  function ensureCurrent(used: Credentials): void {
    const now = credentials();
    if (now.token !== used.token || now.serverUrl !== used.serverUrl) {
      throw new ApiError('superseded');
    }
  }

  /** One exchange, given up after `timeoutMs`. Each step of a file's transfer starts that time again. */
  async function exchange(
    config: AxiosRequestConfig,
    { signal, params, onProgress }: TransferOptions,
    progressEvent?: 'onUploadProgress' | 'onDownloadProgress',
  ): Promise<AxiosResponse> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let timer = setTimeout(abort, timeoutMs);
    let moved = 0;
    let finished = false;

    const onStep = ({ loaded, total }: AxiosProgressEvent): void => {
      if (finished || loaded <= moved) return;
      moved = loaded;
      clearTimeout(timer);
      const unseenMs =
        progressEvent === 'onUploadProgress' ? drainMs(loaded) : 0;
      timer = setTimeout(abort, timeoutMs + unseenMs);
      if (total) onProgress?.(loaded / total);
    };

    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      return await http.request({
        ...config,
        ...(progressEvent && { [progressEvent]: onStep }),
        params,
        signal: controller.signal,
      });
    } catch {
      throw new ApiError('unreachable', {
        timedOut: controller.signal.aborted && !signal?.aborted,
      });
    } finally {
      finished = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  async function send(
    path: string,
    config: AxiosRequestConfig,
    call: TransferOptions = {},
    progressEvent?: 'onUploadProgress' | 'onDownloadProgress',
  ): Promise<AxiosResponse> {
    const used = pin ?? credentials();
    ensureCurrent(used);
    const { url, headers } = locate(used, path);
    const response = await exchange(
      { ...config, url, headers: { ...config.headers, ...headers } },
      call,
      progressEvent,
    ).finally(() => ensureCurrent(used));

    const failure = readFailure(
      response,
      config.responseType === 'arraybuffer',
    );
    // A cached file has an old date, and a Wi-Fi sign-in page someone else's.
    const serverTime = Date.parse(response.headers.date);
    const isFresh = response.headers['cache-control'] === 'no-store';
    if (serverTime && isFresh && failure?.kind !== 'unreachable')
      options.onServerTime?.(serverTime);
    if (!failure) return response;
    if (used.token && hasCode(failure, 'not_signed_in'))
      options.onSignedOut?.(failure.message);
    if (hasCode(failure, 'not_a_member')) options.onNotAMember?.();
    throw failure;
  }

  const write =
    (method: string): Write =>
    async (path, data, call) => {
      // Without this, axios labels an empty body as a form, which the server does not read.
      const headers = data === undefined ? { 'Content-Type': false } : {};
      return (await send(path, { method, data, headers }, call)).data;
    };

  return {
    get: async (path, call) => (await send(path, { method: 'GET' }, call)).data,
    post: write('POST'),
    put: write('PUT'),
    patch: write('PATCH'),
    delete: write('DELETE'),
    async upload(path, data, call) {
      return (
        await send(path, { method: 'PUT', data }, call, 'onUploadProgress')
      ).data;
    },
    async download(path, call) {
      const { data, headers } = await send(
        path,
        { method: 'GET', responseType: 'arraybuffer' },
        call,
        'onDownloadProgress',
      );
      return { bytes: data, mime: String(headers['content-type'] ?? '') };
    },
    pinned: () => createClient(options, pin ?? credentials()),
    locate: path => locate(pin ?? credentials(), path),
  };
}
