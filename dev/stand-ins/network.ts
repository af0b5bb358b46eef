import { URL } from 'node:url';

import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import WebSocket from 'ws';

import type { NetworkService, Socket, SocketHandlers } from '@/services/types';

import { onExit, runInProcess } from './appProcess';
import { createHold, createNetworkError, dropRequest, type Fault, type Hold } from './faults';
import { readUri } from './files';
import { encodeRequest, sendRequest, settleResponse } from './http';
import type { ObservableFlag } from './observableFlag';

const PLACEHOLDER_API_URL = 'http://api.invalid';

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** The parsed JSON body, or null for any other body. */
  body: unknown;
  /** Null until the app has a reply. */
  status: number | null;
}

interface FaultRule {
  route: string;
  fault: Fault;
  remainingCount: number;
}

/** A route is a path prefix with an optional method: "/media" or "POST /media". */
function matchesRoute(request: RecordedRequest, route: string): boolean {
  return (route.startsWith('/') ? request.path : `${request.method} ${request.path}`).startsWith(
    route,
  );
}

export class NetworkStandIn {
  private areSocketsEnabled = true;
  private rules: FaultRule[] = [];
  private readonly requests: RecordedRequest[] = [];
  private readonly sockets = new Set<WebSocket>();

  /** With a null apiUrl nothing is sent: only faults answer requests. */
  constructor(
    private readonly apiUrl: string | null,
    private readonly isOnline: ObservableFlag,
  ) {}

  /** Applies `fault` to the next `count` requests to `route`. Earlier rules come first. */
  addFault(route: string, fault: Fault, count = Infinity): void {
    this.rules.push({ route, fault, remainingCount: count });
  }

  clearFaults(): void {
    this.rules = [];
  }

  /** Pauses the next request to `route`, or its reply, until `release` is called. */
  holdNext(stage: 'request' | 'reply', route: string): Hold {
    const hold = createHold(stage);
    this.addFault(route, hold.fault, 1);
    return hold;
  }

  getRequests(route = '/'): RecordedRequest[] {
    return this.requests.filter((request) => matchesRoute(request, route));
  }

  /** Without sockets the app gets no live events, and pulls only on its other triggers. */
  setSocketsEnabled(areEnabled: boolean): void {
    this.areSocketsEnabled = areEnabled;
    if (!areEnabled) this.dropSockets();
  }

  dropSockets(): void {
    for (const socket of this.sockets) socket.terminate();
  }

  createService(exitSignal: AbortSignal): NetworkService {
    onExit(exitSignal, () => this.dropSockets());
    return {
      apiUrl: this.apiUrl ?? PLACEHOLDER_API_URL,
      httpAdapter: (config) => runInProcess(exitSignal, () => this.handleRequest(config)),
      appendFile: (form, fieldName, file) =>
        runInProcess(exitSignal, () => {
          const blob = new Blob([new Uint8Array(readUri(file.uri))], { type: file.mimeType });
          form.append(fieldName, blob, file.name);
        }),
      openSocket: (url, handlers) => this.openSocket(url, handlers, exitSignal),
    };
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request = this.recordRequest(config);
    const fault = this.isOnline.value ? this.takeFault(request) : dropRequest;
    const send = this.apiUrl === null ? rejectRequest : sendRequest;
    const encodedConfig = await encodeRequest(config);
    try {
      const response = await (fault ? fault(encodedConfig, send) : send(encodedConfig));
      if (!this.isOnline.value) throw createNetworkError(config);
      request.status = response.status;
      return settleResponse({ ...response, config });
    } catch (error) {
      // An interceptor that retries must get the request as the app made it.
      if (axios.isAxiosError(error)) error.config = config;
      throw error;
    }
  }

  private recordRequest(config: InternalAxiosRequestConfig): RecordedRequest {
    const url = new URL(axios.getUri(config));
    const request: RecordedRequest = {
      method: (config.method ?? 'get').toUpperCase(),
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : null,
      status: null,
    };
    this.requests.push(request);
    return request;
  }

  private takeFault(request: RecordedRequest): Fault | undefined {
    const rule = this.rules.find(
      ({ route, remainingCount }) => remainingCount > 0 && matchesRoute(request, route),
    );
    if (rule) rule.remainingCount -= 1;
    return rule?.fault;
  }

  private openSocket(url: string, handlers: SocketHandlers, exitSignal: AbortSignal): Socket {
    const notify = (handler: () => void): void => void (exitSignal.aborted || handler());
    const canConnect =
      this.apiUrl !== null && this.isOnline.value && this.areSocketsEnabled && !exitSignal.aborted;
    if (!canConnect) {
      setImmediate(() => notify(handlers.onClose));
      return { send: () => {}, close: () => {} };
    }
    const socket = new WebSocket(url);
    this.sockets.add(socket);
    socket.on('open', () => notify(handlers.onOpen));
    socket.on('message', (data) => notify(() => handlers.onMessage(String(data))));
    // "close" follows every error, and is all that the app is told.
    socket.on('error', () => {});
    socket.on('close', () => {
      this.sockets.delete(socket);
      notify(handlers.onClose);
    });
    return { send: (text) => socket.send(text), close: () => socket.close() };
  }
}

function rejectRequest(config: InternalAxiosRequestConfig): Promise<never> {
  return Promise.reject(createNetworkError(config));
}
