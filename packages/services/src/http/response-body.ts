import type { TransportResponse } from './http-transport';
import { ServiceError } from './service-error';

export const MAX_RESPONSE_BYTES = 128 * 1024 * 1024;

function checkResponseSize(sizeBytes: number): void {
  if (sizeBytes > MAX_RESPONSE_BYTES) {
    throw new ServiceError('responseTooLarge', `Response has ${sizeBytes} bytes; the limit is ${MAX_RESPONSE_BYTES}`);
  }
}

/** Reads a UTF-8 body and stops as soon as it exceeds `MAX_RESPONSE_BYTES`. */
export async function readResponseText({ headers, body }: TransportResponse): Promise<string> {
  checkResponseSize(Number(headers.get('content-length')));
  if (body === null) {
    return '';
  }

  const reader = body.getReader();
  const decoder = new TextDecoder();
  let sizeBytes = 0;
  let text = '';
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    sizeBytes += chunk.value.byteLength;
    checkResponseSize(sizeBytes);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}
