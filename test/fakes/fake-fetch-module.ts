/** Answers the requests that reach the native side of expo/fetch. */
export const handleNativeRequest = jest.fn<Response | Promise<Response>, [Request]>();

class NativeResponse extends globalThis.expo.SharedObject {
  response = new Response();

  get status() {
    return this.response.status;
  }

  get _rawHeaders() {
    return [...this.response.headers];
  }

  /** Returns the whole body, as the native module does once that has arrived. */
  async startStreaming() {
    return new TextEncoder().encode(await this.response.text());
  }
}

class NativeRequest {
  constructor(private readonly nativeResponse: NativeResponse) {}

  cancel = jest.fn();

  async start(url: string, { method, headers }: RequestInit, body: Uint8Array | null) {
    const request = new Request(url, { method, headers, body: body && new TextDecoder().decode(body) });
    this.nativeResponse.response = await handleNativeRequest(request);
  }
}

export const fakeFetchModule = { NativeRequest, NativeResponse };
