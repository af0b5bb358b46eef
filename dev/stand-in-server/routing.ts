import type { Member } from '@/domain/records';

export interface RouteRequest {
  request: Request;
  query: URLSearchParams;
  /** The path's last segment, for a route that ends in "/:key". */
  key: string;
  /** Throws a 401 Refusal unless the request carries a valid access token. */
  authenticate: () => Member;
}

export type RouteHandler = (request: RouteRequest) => Response | Promise<Response>;

/** Handlers by method and path, such as "GET /media/:key". */
export type Routes = Record<string, RouteHandler>;

export function createEmptyReply(): Response {
  return new Response(null, { status: 204 });
}
