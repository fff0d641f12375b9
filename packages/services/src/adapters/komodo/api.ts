import type { z } from '@media-control/tree-shaken/zod';

import { pollTask } from '../../http/poll-task';
import { refinePermissionError } from '../../http/refine-permission-error';
import { ServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { createExpiringCache } from '../container-host/expiring-cache';
import { executionSchema, type Permission, permissionSchema } from './schemas';

const PERMISSION_LIFETIME_MS = 10 * 60_000;

/** From version 2.3 a resource list has 50 items unless the limit is 0. */
export const UNPAGED = { limit: 0 };

export interface KomodoApi {
  readResource<Output>(schema: z.ZodType<Output>, type: string, params?: object): Promise<Output>;
  /** Resolves when the execution has succeeded. */
  runExecution(type: string, params: object): Promise<void>;
  getPermission(target: { type: 'Server' | 'Stack' | 'Deployment'; id: string }): Promise<Permission>;
}

export function createKomodoApi({ http: baseHttp, credentials }: AdapterContext): KomodoApi {
  const http = baseHttp.withDefaults({
    headers: { 'x-api-key': credentials.apiKey ?? '', 'x-api-secret': credentials.apiSecret ?? '' },
    refineError: refinePermissionError,
  });
  const getCachedPermission = createExpiringCache<Permission>(PERMISSION_LIFETIME_MS);

  const readResource: KomodoApi['readResource'] = (schema, type, params = {}) =>
    http.requestJson(schema, { method: 'POST', path: '/read', json: { type, params } });

  return {
    readResource,
    async runExecution(type, params) {
      const { _id } = await http.requestJson(executionSchema, {
        method: 'POST',
        path: '/execute',
        json: { type, params },
      });
      const execution = await pollTask(
        () => readResource(executionSchema, 'GetUpdate', { id: _id.$oid }),
        ({ status }) => status === 'Complete',
      );
      if (!execution.success) {
        throw new ServiceError('rejected', `${type} failed`, { reason: 'commandFailed' });
      }
    },
    getPermission: (target) =>
      getCachedPermission(target.id, () => readResource(permissionSchema, 'GetPermission', { target })),
  };
}
