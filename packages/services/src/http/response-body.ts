import type { TransportResponse } from './http-transport';
import { ServiceError } from './service-error';

export const MAX_RESPONSE_BYTES = 128 * 1024 * 1024;

function checkResponseSize(sizeBytes: number): void {
  if (sizeBytes > MAX_RESPONSE_BYTES) {
    throw new ServiceError('responseTooLarge', `Response has ${sizeBytes} bytes; the limit is ${MAX_RESPONSE_BYTES}`);
  }
}

export async function readBodyChunks({ body }: TransportResponse, onChunk: (chunk: Uint8Array) => void): Promise<void> {
  if (body === null) {
    return;
  }
  const reader = body.getReader();
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    onChunk(result.value);
  }
}

/** Reads a UTF-8 body and stops as soon as it exceeds `MAX_RESPONSE_BYTES`. */
export async function readResponseText(response: TransportResponse): Promise<string> {
  checkResponseSize(Number(response.headers.get('content-length')));

  const decoder = new TextDecoder();
  let sizeBytes = 0;
  let text = '';
  await readBodyChunks(response, (chunk) => {
    sizeBytes += chunk.byteLength;
    checkResponseSize(sizeBytes);
    text += decoder.decode(chunk, { stream: true });
  });
  return text + decoder.decode();
}
