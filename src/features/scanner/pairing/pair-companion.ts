import { MAX_DEVICE_NAME_LENGTH, type PairingPreview } from '@media-control/companion-protocol/pairing';
import type { PairingCode } from '@media-control/companion-protocol/pairing-code';
import type { Permission } from '@media-control/companion-protocol/permissions';
import { companionDefinition } from '@media-control/services/adapters/companion/definition';
import { previewPairing, redeemPairingToken } from '@media-control/services/adapters/companion/pairing';
import type { HttpClient } from '@media-control/services/http/http-client';
import { isPlainHttpUrl } from '@media-control/services/http/service-url';
import { trimEnd } from 'es-toolkit/string/trimEnd';
import { invariant } from 'es-toolkit/util/invariant';

import { isCompanion } from '@/connections/companion-service';
import { getOrCreateOwnProfile } from '@/connections/profile-actions';
import type { Runtime } from '@/connections/runtime';
import { saveService, type ServiceDraft } from '@/connections/service-actions';
import { createServiceHttpClient } from '@/connections/service-http-client';
import { readServiceSecrets } from '@/connections/service-secrets';
import { unpairCompanion } from '@/connections/unpair-companion';
import { listServices } from '@/database/repositories/service-repository';
import type { Service, ServiceAddress } from '@/database/schema/services';

import { getRouteForUrl } from '../address-route';

/** Drops the fingerprint of a plain-HTTP address, which no handshake would verify. */
export function getCompanionAddress({ url, fingerprint }: PairingCode): ServiceAddress {
  return { url: trimEnd(url, '/'), fingerprint: isPlainHttpUrl(url) ? undefined : fingerprint };
}

function createPairingClient({ platform }: Runtime, code: PairingCode): HttpClient {
  return createServiceHttpClient({ platform, address: getCompanionAddress(code), secrets: {} });
}

function hasAddress({ addresses }: Service, { url, fingerprint }: ServiceAddress): boolean {
  return Object.values(addresses).some(
    (address) => address.url === url || (fingerprint !== undefined && address.fingerprint === fingerprint),
  );
}

/** Reads the database, because in sample mode the user's own services are not in the store. */
async function findSavedCompanion(runtime: Runtime, address: ServiceAddress): Promise<Service | undefined> {
  const profile = await getOrCreateOwnProfile(runtime);
  const services = await listServices(runtime.database);
  return services.find(
    (service) => service.profileId === profile.id && isCompanion(service) && hasAddress(service, address),
  );
}

export function fetchPairingPreview(runtime: Runtime, code: PairingCode): Promise<PairingPreview> {
  return previewPairing(createPairingClient(runtime, code), code.token);
}

/** Redeems `code` and saves the companion. One that is already saved keeps its name, other address and proxy settings. */
export async function pairCompanion(runtime: Runtime, code: PairingCode, permissions: Permission[]): Promise<Service> {
  const { deviceToken } = await redeemPairingToken(createPairingClient(runtime, code), {
    token: code.token,
    deviceName: runtime.device.name.slice(0, MAX_DEVICE_NAME_LENGTH),
    permissions,
  });

  const address = getCompanionAddress(code);
  const route = getRouteForUrl(address.url);
  const previousService = await findSavedCompanion(runtime, address);
  const previousSecrets =
    previousService && (await readServiceSecrets(runtime.platform.secretStore, previousService.secretRef));
  const draft: ServiceDraft = {
    type: companionDefinition.type,
    name: previousService?.name ?? companionDefinition.displayName,
    addresses: { ...previousService?.addresses, [route]: address },
    authKind: 'pairing',
    instanceId: null,
    secrets: { ...previousSecrets, credentials: { token: deviceToken } },
    isLocalAddressVerified: route === 'local',
  };
  if (previousService) {
    await unpairCompanion(runtime, previousService);
  }
  await saveService(runtime, draft, previousService);

  const service = await findSavedCompanion(runtime, address);
  invariant(service, 'saveService stored no companion');
  return service;
}
