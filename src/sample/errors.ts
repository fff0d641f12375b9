import { ServiceError, type ServiceErrorReason } from '@media-control/services/http/service-error';

/** The HTTP status with which the real services report each reason. */
const STATUS_BY_REASON = {
  nothingToRequest: 202,
  alreadyAdded: 400,
  notFound: 404,
  releaseExpired: 404,
  duplicateRequest: 409,
  requestNotPending: 409,
} satisfies Partial<Record<ServiceErrorReason, number>>;

export function createRejection(reason: keyof typeof STATUS_BY_REASON, message: string): ServiceError {
  return new ServiceError('rejected', message, { reason, status: STATUS_BY_REASON[reason] });
}

/** Throws a `notFound` rejection that names `description` when `value` is undefined. */
export function requireValue<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) {
    throw createRejection('notFound', `${description} was not found`);
  }
  return value;
}
