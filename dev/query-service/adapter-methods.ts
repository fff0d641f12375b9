import type { CapabilityName } from '@media-control/services/model/capabilities';
import type { Adapter } from '@media-control/services/model/service-definition';

type AdapterMethod = (options: Record<string, unknown>) => unknown;

function isMethod(member: unknown): member is AdapterMethod {
  return typeof member === 'function';
}

/** Returns the adapter's methods by their command-line names, such as "downloadClient.listDownloads". */
export function getAdapterMethods(
  adapter: Adapter,
  capabilityNames: readonly CapabilityName[],
): Map<string, AdapterMethod> {
  const methods = new Map<string, AdapterMethod>([['testConnection', () => adapter.testConnection()]]);
  for (const capabilityName of capabilityNames) {
    const capability = adapter[capabilityName] ?? {};
    for (const [memberName, member] of Object.entries(capability)) {
      if (isMethod(member)) {
        methods.set(`${capabilityName}.${memberName}`, member.bind(capability));
      }
    }
  }
  return methods;
}
