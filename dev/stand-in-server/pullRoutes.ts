import { createHash, randomUUID } from 'node:crypto';

import type { EntityName } from '@/domain/records';

import { Refusal } from './refusal';
import type { Routes } from './routing';
import { convertToApi, type Entry, type RecordStore } from './store';

const DEFAULT_PAGE_SIZE = 1000;

function replyWithEtag(request: Request, body: unknown): Response {
  const etag = `"${createHash('sha256').update(JSON.stringify(body)).digest('hex')}"`;
  return request.headers.get('if-none-match') === etag
    ? new Response(null, { status: 304, headers: { etag } })
    : Response.json(body, { headers: { etag } });
}

export function createPullRoutes(store: RecordStore): Routes {
  /** A cursor names what its holder has received, so a pull is the difference from that. */
  const receivedEntriesByCursor = new Map([['', new Map<string, Entry>()]]);

  function listApiRecords(entity: EntityName): object[] {
    return store.list(entity).map((record) => convertToApi({ entity, record: { ...record } }));
  }

  return {
    'GET /clinic'({ request, authenticate }) {
      authenticate();
      return replyWithEtag(request, listApiRecords('clinic')[0]);
    },
    'GET /sync/catalog'({ request, authenticate }) {
      authenticate();
      return replyWithEtag(request, {
        productTypes: listApiRecords('productType'),
        products: listApiRecords('product'),
        subProducts: listApiRecords('subProduct'),
        variants: listApiRecords('variant'),
      });
    },
    'GET /sync/changes'({ query, authenticate }) {
      const member = authenticate();
      const previousEntries = receivedEntriesByCursor.get(query.get('cursor') ?? '');
      if (!previousEntries) throw new Refusal('invalid_cursor', 'cursor');

      const pendingEntries = [
        ...[...previousEntries.values()].filter(({ record }) => !store.canSee(member, record.id)),
        ...store
          .listVisibleEntries(member)
          .filter(({ record, version }) => previousEntries.get(record.id)?.version !== version),
      ];
      const receivedEntries = new Map(previousEntries);
      const page = pendingEntries.slice(0, Number(query.get('limit') ?? DEFAULT_PAGE_SIZE));
      const changes = page.map((entry) => {
        const entityId = entry.record.id;
        const isVisible = store.canSee(member, entityId);
        if (isVisible) receivedEntries.set(entityId, entry);
        else receivedEntries.delete(entityId);
        return { entity: entry.entity, entityId, record: isVisible ? convertToApi(entry) : null };
      });

      const cursor = randomUUID();
      receivedEntriesByCursor.set(cursor, receivedEntries);
      const remainingCount = pendingEntries.length - page.length;
      return Response.json({ changes, cursor, hasMore: remainingCount > 0, remainingCount });
    },
    // The phone asks for the log at launch. The stand-in keeps none.
    'GET /sync/log'({ authenticate }) {
      authenticate();
      return Response.json({ entries: [], cursor: null, hasMore: false });
    },
  };
}
