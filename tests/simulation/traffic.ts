import type { AxiosResponse } from 'axios';

import type { PushResult } from '@/api/generated/types.gen';

import type { SendRequest } from '../../dev/stand-ins/faults';

/** What the server answered to every phone, including the replies that were lost. */
export class Traffic {
  readonly statusesByOpId = new Map<string, string[]>();
  readonly uploadedKeys = new Set<string>();
  readonly serverErrors: string[] = [];
  /** The names under which the report counts this schedule. */
  readonly events = new Set<string>();
  writeCount = 0;
  private readonly replies: Promise<unknown>[] = [];

  observe(send: SendRequest): SendRequest {
    return (config) => {
      const reply = send(config).then((response) => this.recordReply(response));
      this.replies.push(reply);
      return reply;
    };
  }

  /** The requests of a killed process still reach the server. */
  async waitForReplies(): Promise<void> {
    await Promise.allSettled(this.replies.splice(0));
  }

  private recordReply(response: AxiosResponse): AxiosResponse {
    const { config, status, data } = response;
    const route = `${config.method} ${config.url}`;
    if (config.method !== 'get') this.writeCount += 1;
    if (status >= 500) this.serverErrors.push(`${route}: ${status}`);
    if (status === 401) this.events.add('token refused');
    if (status === 410) this.events.add('cursor expired');
    if (status === 200 && route === 'post /media') this.recordUpload(JSON.parse(data).key);
    if (status === 200 && route === 'post /sync/ops') this.recordResults(JSON.parse(data));
    return response;
  }

  private recordUpload(mediaKey: string): void {
    this.uploadedKeys.add(mediaKey);
    this.events.add('image uploaded');
  }

  private recordResults({ results }: PushResult): void {
    for (const { id, status, error } of results) {
      this.events.add(`op ${status}`);
      if (error) this.events.add(`op rejected: ${error.code}`);
      // The server does not remember this answer, because the same op is sent again.
      if (error?.code === 'parent_missing') continue;
      const statuses = this.statusesByOpId.get(id) ?? [];
      if (statuses.length > 0) this.events.add('op replayed');
      this.statusesByOpId.set(id, [...statuses, status]);
    }
  }
}
