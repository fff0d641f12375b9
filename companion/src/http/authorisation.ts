import type { Permission } from '@media-control/companion-protocol/permissions';
import type { MiddlewareHandler } from 'hono';

import type { Database } from '../database/database';
import { findDeviceByToken } from '../pairing/devices';
import { ApiError } from './api-error';
import type { DeviceEnv } from './app-env';
import { createFailureLimiter } from './failure-limiter';

/** A valid token is never rate-limited, so a revoked device cannot lock out the others that share its address. */
export function authenticateDevice(database: Database): MiddlewareHandler<DeviceEnv> {
  const failureLimiter = createFailureLimiter();

  return async (context, next) => {
    const deviceToken = /^Bearer (\S+)$/i.exec(context.req.header('authorization') ?? '')?.[1];
    const device = deviceToken === undefined ? undefined : await findDeviceByToken(database, deviceToken);
    if (!device) {
      failureLimiter.assertBelowLimit(context.env.clientAddress, Date.now());
      failureLimiter.recordFailure(context.env.clientAddress, Date.now());
      throw new ApiError('unauthorised', 'The device token is missing, unknown or revoked', {
        'www-authenticate': 'Bearer',
      });
    }
    context.set('device', device);
    await next();
  };
}

export function requirePermission(permission: Permission): MiddlewareHandler<DeviceEnv> {
  return async (context, next) => {
    if (!context.var.device.permissions.includes(permission)) {
      throw new ApiError('permissionMissing', `The device lacks the permission "${permission}"`);
    }
    await next();
  };
}
