export const IMAGE_VOLUME_PATH = '/image-volume';

interface TestImage {
  /** Becomes the image's environment variable VERSION. */
  version: number;
  /** `start`: the Engine cannot start its command. `exit`: the command exits at once with code 1. */
  failure?: 'start' | 'exit';
}

/** A Docker Engine with a registry. */
export interface TestEngine {
  dockerHost: string;
  /** Pushes an image that declares a volume at `IMAGE_VOLUME_PATH`, and returns its reference. */
  publishImage: (repositoryName: string, image: TestImage) => Promise<string>;
  writeFile: (containerName: string, path: string, text: string) => Promise<void>;
  stop: () => Promise<void>;
}
