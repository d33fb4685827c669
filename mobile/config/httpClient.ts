import { problemSchema } from '@lotlap/domain';
import { create, isAxiosError, isCancel } from 'axios';
import { ApiError } from '@/api/error';
import { PATHS } from '@/api/paths';
import type { ApiListener, FilePart, Transfer } from '@/api/types';

const DEFAULT_TIMEOUT_MS = 10_000;

/** `timeoutMs` limits the whole of a JSON call, and a transfer's time without progress. */
export function createHttpClient(baseURL: string, listener: ApiListener, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const client = create({ baseURL });

  client.interceptors.request.use((request) => {
    const token = listener.token();
    if (token) request.headers.Authorization = `Bearer ${token}`;
    if (!request.signal) request.timeout ||= timeoutMs;
    return request;
  });

  client.interceptors.response.use(
    (response) => {
      // A Wi-Fi portal answers 200 with its own page. Taking that for success would drop unsent work.
      const ours = response.status === 204 || typeof response.data === 'object';
      listener.onReachable(ours);
      if (!ours) throw new ApiError(null);
      return response;
    },
    (error: unknown) => {
      if (isCancel(error)) throw new ApiError(null);
      if (!isAxiosError(error)) throw error;
      const { response, config } = error;
      listener.onReachable(Boolean(response));
      const sentCurrentToken = config?.headers.Authorization === `Bearer ${listener.token()}`;
      if (response?.status === 401 && sentCurrentToken && config.url !== PATHS.verify)
        listener.onUnauthorised();
      throw new ApiError(response?.status ?? null, problemSchema.safeParse(response?.data).data);
    },
  );

  async function call<Reply>(method: string, url: string, data?: object, timeout?: number) {
    const body =
      method === 'GET' ? { params: data } : { data: method === 'DELETE' ? undefined : (data ?? {}) };
    return (await client.request<Reply>({ method, url, timeout, ...body })).data;
  }

  /** `replyMs` is how long the server may work once it has the whole file. */
  async function send<Reply>(
    url: string,
    fields: Record<string, string | number | undefined>,
    file: FilePart,
    { signal, replyMs = timeoutMs }: Transfer & { replyMs?: number } = {},
  ) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields))
      if (value !== undefined) form.append(name, String(value));
    form.append('file', file as Blob);

    const transfer = new AbortController();
    const abort = () => transfer.abort();
    const stall = () => {
      listener.onReachable(false);
      abort();
    };
    let watchdog = setTimeout(stall, timeoutMs);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    try {
      const response = await client.post<Reply>(url, form, {
        signal: transfer.signal,
        onUploadProgress: ({ progress = 0 }) => {
          if (transfer.signal.aborted) return;
          clearTimeout(watchdog);
          watchdog = setTimeout(stall, progress < 1 ? timeoutMs : replyMs);
        },
      });
      return response.data;
    } finally {
      // axios throttles progress events, so one can still arrive after the reply.
      abort();
      clearTimeout(watchdog);
      signal?.removeEventListener('abort', abort);
    }
  }

  return { call, send };
}
