import type { AxiosInstance, AxiosRequestConfig, AxiosResponse, Method } from 'axios';
import type { FailureBody } from '../../../contract/failures';
import { type TokenVault, TurnedDown } from '../types/community';

const DEADLINE_MS = 10_000;

type Transport = <Reply>(
  method: Method,
  route: string,
  parts?: Pick<AxiosRequestConfig, 'data' | 'params'>,
) => Promise<Reply>;

/** A gateway's own error page is no answer from the server, except that any 401 ends the sign-in. */
function refusalIn({ status, data }: AxiosResponse<Partial<FailureBody> | null>): TurnedDown | undefined {
  const { code, message, field } = data ?? {};
  if (code && message) return new TurnedDown({ code, message, field });
  return status === 401 ? new TurnedDown({ code: 'signedOut', message: 'Unauthorized' }) : undefined;
}

async function createClient(baseURL: string | undefined, vault: TokenVault): Promise<AxiosInstance> {
  const { default: axios } = await import('axios');
  const client = axios.create({ baseURL });
  client.interceptors.request.use(async (request) => {
    const token = await vault.get();
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    // axios would call an empty body a form, which the server does not take.
    if (request.data === undefined) request.headers.setContentType(false);
    return request;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw (axios.isAxiosError(error) && error.response && refusalIn(error.response)) || error;
  });
  return client;
}

/** axios loads with the first call, so that it stays off the start path. */
export function createTransport(serverUrl: string | undefined, vault: TokenVault): Transport {
  let client: AxiosInstance | undefined;
  return async (method, route, parts) => {
    client ??= await createClient(serverUrl, vault);
    // On iOS, axios's own timeout counts only silence, so a trickle would never end.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), DEADLINE_MS);
    try {
      const { status, data } = await client.request({
        ...parts,
        method,
        url: route,
        signal: deadline.signal,
      });
      if (status === 204) return undefined;
      if (typeof data !== 'object' || data === null) throw new Error('The reply is not JSON.');
      return data;
    } finally {
      clearTimeout(timer);
    }
  };
}
