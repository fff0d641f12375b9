/** Bonds, bridges and VLANs carry the traffic of a physical Linux interface a second time. */
export function isPhysicalInterface(name: string): boolean {
  return /^(eth|en|wl)[^.]+$/.test(name);
}
