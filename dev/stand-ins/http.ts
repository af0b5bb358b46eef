import {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type AxiosStatic,
  type InternalAxiosRequestConfig as RequestConfig,
} from 'axios';

import { createNetworkError } from './faults';

// Under jest-expo "axios" resolves to the browser build, which has no Node adapter.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const nodeAxios = require('axios/dist/node/axios.cjs') as AxiosStatic;
const nodeAdapter = nodeAxios.getAdapter('http');

/** Returns the request with a form replaced by its multipart bytes, so that it can be resent. */
export async function encodeRequest(config: RequestConfig): Promise<RequestConfig> {
  const headers = config.headers.concat();
  if (!(config.data instanceof FormData)) return { ...config, headers };
  const multipart = new Response(config.data);
  headers.setContentType(multipart.headers.get('content-type'), true);
  return { ...config, headers, data: Buffer.from(await multipart.arrayBuffer()) };
}

/** Resolves for every status. Errors and binary bodies have the form that the phone gives them. */
export async function sendRequest(config: RequestConfig): Promise<AxiosResponse> {
  try {
    // `request` is circular, and crashes a Jest worker that reports an error holding it.
    const { request, ...response } = await nodeAdapter({
      ...config,
      proxy: false,
      validateStatus: null,
    });
    const isBinary = config.responseType === 'arraybuffer';
    const data: unknown = isBinary ? new Uint8Array(response.data).buffer : response.data;
    return { ...response, data, config };
  } catch (error) {
    const { code } = error as AxiosError;
    const isInterruption = code === AxiosError.ECONNABORTED || code === AxiosError.ERR_CANCELED;
    throw isInterruption ? error : createNetworkError(config);
  }
}

/** Rejects a response whose status the request does not accept, as every axios adapter must. */
export function settleResponse(response: AxiosResponse): AxiosResponse {
  const { status, config } = response;
  if (config.validateStatus?.(status) ?? true) return response;
  const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
  const message = `${config.url} failed with status code ${status}`;
  throw new AxiosError(message, code, config, {}, response);
}

/** Returns a client for set-up and assertions, which no device fault affects. */
export function createNodeClient(baseURL: string): AxiosInstance {
  return nodeAxios.create({
    baseURL,
    env: { FormData },
    adapter: async (config) => settleResponse(await sendRequest(await encodeRequest(config))),
  });
}
