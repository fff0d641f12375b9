import {
  type PairingPreview,
  pairingPreviewSchema,
  type PairingRequest,
  type PairingResult,
  pairingResultSchema,
} from '@media-control/companion-protocol/pairing';
import { API_PATHS } from '@media-control/companion-protocol/paths';

import type { HttpClient } from '../../http/http-client';
import { refineCompanionError } from './errors';

/** Reads what `token` offers, and leaves it valid. */
export function previewPairing(http: HttpClient, token: string): Promise<PairingPreview> {
  return http.requestJson(pairingPreviewSchema, {
    method: 'POST',
    path: API_PATHS.pairingPreview,
    json: { token },
    refineError: refineCompanionError,
  });
}

/** Exchanges the single-use `request.token` for a device token. */
export function redeemPairingToken(http: HttpClient, request: PairingRequest): Promise<PairingResult> {
  return http.requestJson(pairingResultSchema, {
    method: 'POST',
    path: API_PATHS.pairing,
    json: request,
    refineError: refineCompanionError,
  });
}
