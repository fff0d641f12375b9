import type { ServiceQuery } from '@/connections/queries/service-query';
import type { I18n } from '@/i18n/create-i18n';

export interface AttentionItem {
  /** Unique within one service and capability. */
  id: string;
  tone: 'danger' | 'warning';
  title: string;
  /** Follows the service's name. */
  detail?: string;
  /** The route of the item's subject, without `serviceId`. An item that has none opens its section. */
  route?: { pathname: string; params: Record<string, string> };
}

export interface AttentionSource<Data = unknown> {
  query: ServiceQuery<object, Data>;
  listItems: (data: Data, i18n: I18n) => AttentionItem[];
}

/** Checks that `listItems` accepts the data of `query`, then erases that type so that all sources fit one list. */
export function defineAttentionSource<Data>(source: AttentionSource<Data>): AttentionSource {
  return source as AttentionSource;
}
