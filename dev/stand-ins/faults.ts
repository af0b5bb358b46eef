import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

type RequestConfig = InternalAxiosRequestConfig;
export type SendRequest = (config: RequestConfig) => Promise<AxiosResponse>;
/** Stands between the app and the server for one request. */
export type Fault = (config: RequestConfig, send: SendRequest) => Promise<AxiosResponse>;

export function createNetworkError(config: RequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
}

/** The request never reaches the server. */
export const dropRequest: Fault = (config) => Promise.reject(createNetworkError(config));

/** The request never reaches the server, and fails at once as a timeout. */
export const timeOut: Fault = (config) =>
  Promise.reject(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config, {}));

/** The server handles the request, and its reply is lost. */
export const dropReply: Fault = async (config, send) => {
  await send(config);
  throw createNetworkError(config);
};

/** The server handles the request twice, and the app gets the second reply. */
export const duplicateRequest: Fault = async (config, send) => {
  await send(config);
  return send(config);
};

/** The connection breaks after half of the request body. */
export const truncateRequest: Fault = (config, send) => {
  const body = Buffer.from(config.data as string | Buffer);
  async function* generateFirstHalf(): AsyncGenerator<Buffer> {
    yield body.subarray(0, body.length >> 1);
    // Lets the socket connect and flush before it is destroyed.
    await sleep(100);
    throw new Error('Connection lost');
  }
  config.headers.setContentLength(body.length);
  return send({ ...config, data: Readable.from(generateFirstHalf()) });
};

/** The app gets this reply, and the server gets no request. */
export function replyWith(status: number, data: unknown = ''): Fault {
  return (config) => Promise.resolve({ status, statusText: '', headers: {}, data, config });
}

export interface Hold {
  fault: Fault;
  /** Resolves when a request is being held. */
  reached: Promise<void>;
  release(): void;
}

/** Pauses a request before the server gets it, or its reply before the app gets it. */
export function createHold(stage: 'request' | 'reply'): Hold {
  let markReached = (): void => {};
  let release = (): void => {};
  const reached = new Promise<void>((resolve) => (markReached = resolve));
  const released = new Promise<void>((resolve) => (release = resolve));
  const fault: Fault = async (config, send) => {
    const response = stage === 'reply' ? await send(config) : null;
    markReached();
    await released;
    return response ?? send(config);
  };
  return { fault, reached, release };
}
