import type { ServiceCategory, ServiceDefinition } from '@media-control/services/model/service-definition';
import { SERVICE_DEFINITIONS, type ServiceType } from '@media-control/services/registry';
import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { deburr } from 'es-toolkit/string/deburr';

import type { FormatMessage } from '@/i18n/catalog';

interface ServiceGroup {
  category: ServiceCategory;
  definitions: ServiceDefinition<ServiceType>[];
}

interface ServiceFilter {
  query: string;
  /** Services that have it come first. It is a URL parameter, so it may name no capability. */
  capability?: string;
}

function normaliseText(text: string): string {
  return deburr(text).toLowerCase();
}

function getSearchText(
  { type, displayName, category }: ServiceDefinition<ServiceType>,
  formatMessage: FormatMessage,
): string {
  return normaliseText(
    [
      displayName,
      formatMessage(`servicePicker.category.${category}`),
      formatMessage(`service.${type}.description`),
    ].join(' '),
  );
}

/** The services whose name, category or description contain every word of `query`, by category. */
export function listServiceGroups({ query, capability }: ServiceFilter, formatMessage: FormatMessage): ServiceGroup[] {
  const terms = normaliseText(query).split(/\s+/);
  const matches = SERVICE_DEFINITIONS.filter((definition) => {
    const searchText = getSearchText(definition, formatMessage);
    return terms.every((term) => searchText.includes(term));
  });
  const definitions = partition(matches, ({ capabilities }) => capabilities.some((name) => name === capability)).flat();

  return uniq(definitions.map(({ category }) => category)).map((category) => ({
    category,
    definitions: definitions.filter((definition) => definition.category === category),
  }));
}
