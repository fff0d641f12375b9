import { type ContainerInspection, containerInspectionSchema } from '@media-control/companion/docker/inspection';
import { toMerged } from 'es-toolkit/object/toMerged';

export const SHORT_CONTAINER_ID = '0123456789ab';

/** `overrides` has the shape of the Engine's inspect response, and is merged deeply. */
export function createContainerInspection(overrides: object): ContainerInspection {
  const defaults = {
    Id: SHORT_CONTAINER_ID.padEnd(64, 'f'),
    Name: '/web',
    Image: 'sha256:0a1b',
    State: { Running: true, Restarting: false, ExitCode: 0 },
    Config: { Image: 'example/web' },
    HostConfig: {},
    NetworkSettings: {},
  };
  return containerInspectionSchema.parse(toMerged(defaults, overrides));
}
