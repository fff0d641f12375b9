import type { Device } from '@media-control/companion-protocol/pairing';

export interface Connection {
  clientAddress: string;
}

export interface PublicEnv {
  Bindings: Connection;
  Variables: { device?: Device };
}

/** The context of the routes that follow `authenticateDevice`. */
export interface DeviceEnv {
  Bindings: Connection;
  Variables: { device: Device };
}
