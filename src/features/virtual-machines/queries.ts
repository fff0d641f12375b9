import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

export const virtualMachinesQuery = defineServiceQuery({
  name: 'virtualMachines',
  capability: 'hypervisor',
  staleTimeMs: STALE_TIME_MS.live,
  isPersisted: true,
  read: (hypervisor) => hypervisor.listVirtualMachines(),
});
