import { noop } from 'es-toolkit/function/noop';

import type { DeviceSecurity } from '@/platform/device-security/device-security';

export const simulatedDeviceSecurity: DeviceSecurity = {
  authenticateUser: async (promptMessage) => (confirm(promptMessage) ? 'authenticated' : 'refused'),
  // A browser has no app switcher.
  protectAppSwitcher: () => noop,
};
