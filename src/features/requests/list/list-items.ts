import type { MediaRequest, RequestStatus } from '@media-control/services/model/request-manager';
import { orderBy } from 'es-toolkit/array/orderBy';
import { partition } from 'es-toolkit/array/partition';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';

export interface RequestItem {
  kind: 'request';
  key: string;
  service: Service;
  request: MediaRequest;
}

interface HeaderItem {
  kind: 'header';
  key: 'pending' | 'decided';
}

export type ListItem = RequestItem | HeaderItem;

/** The requests of every request manager, newest first. */
export function mergeRequests(results: ServiceResult<MediaRequest[]>[]): RequestItem[] {
  const items = results.flatMap(({ service, data = [] }) =>
    data.map((request): RequestItem => ({ kind: 'request', key: `${service.id}/${request.id}`, service, request })),
  );
  return orderBy(items, [({ request }) => request.createdAtMs], ['desc']);
}

function createSection(key: HeaderItem['key'], items: RequestItem[]): ListItem[] {
  return items.length === 0 ? [] : [{ kind: 'header', key }, ...items];
}

/** Without a `status` filter, pending requests come first, in a section of their own. */
export function createListItems(items: RequestItem[], status: RequestStatus | undefined): ListItem[] {
  if (status !== undefined) {
    return items.filter(({ request }) => request.status === status);
  }
  const [pendingItems, decidedItems] = partition(items, ({ request }) => request.status === 'pending');
  return pendingItems.length === 0
    ? decidedItems
    : [...createSection('pending', pendingItems), ...createSection('decided', decidedItems)];
}
