const ANONYMOUS_VOLUME_PATTERN = /^[\da-f]{64}$/;

export function isAnonymousVolume(volumeName: string): boolean {
  return ANONYMOUS_VOLUME_PATTERN.test(volumeName);
}

/** Whether `networkMode` joins the network namespace of `owner`, by its name or by a prefix of its id. */
export function usesNetworkOf(networkMode: string | undefined, owner: { id?: string; names: string[] }): boolean {
  const reference = /^container:(.+)$/.exec(networkMode ?? '')?.[1];
  return reference !== undefined && (owner.names.includes(reference) || owner.id?.startsWith(reference) === true);
}
