import type { ServiceCategory, ServiceDefinition } from '@media-control/services/model/service-definition';
import { SERVICE_DEFINITIONS, type ServiceType } from '@media-control/services/registry';
import { createSearch } from '@media-control/services/text/search';
import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';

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

function getSearchText(
  { type, displayName, category }: ServiceDefinition<ServiceType>,
  formatMessage: FormatMessage,
): string {
  return [
    displayName,
    formatMessage(`servicePicker.category.${category}`),
    formatMessage(`service.${type}.description`),
  ].join(' ');
}

/** The services whose name, category or description contain every word of `query`, by category. */
export function listServiceGroups({ query, capability }: ServiceFilter, formatMessage: FormatMessage): ServiceGroup[] {
  const searchDefinitions = createSearch(SERVICE_DEFINITIONS, (definition) => getSearchText(definition, formatMessage));
  const matches = searchDefinitions(query);
  const definitions = partition(matches, ({ capabilities }) => capabilities.some((name) => name === capability)).flat();

  return uniq(definitions.map(({ category }) => category)).map((category) => ({
    category,
    definitions: definitions.filter((definition) => definition.category === category),
  }));
}
