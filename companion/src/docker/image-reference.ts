export interface ImageReference {
  /** Includes the registry, as in `lscr.io/linuxserver/radarr`. */
  repository: string;
  tag: string;
}

/** Ignores a digest. A colon before the last slash belongs to the registry's port. */
export function parseImageReference(reference: string): ImageReference {
  const name = reference.replace(/@.*$/, '');
  const colonIndex = name.lastIndexOf(':');
  return colonIndex > name.lastIndexOf('/')
    ? { repository: name.slice(0, colonIndex), tag: name.slice(colonIndex + 1) }
    : { repository: name, tag: 'latest' };
}
