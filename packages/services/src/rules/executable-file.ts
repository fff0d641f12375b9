// `com` is left out because many release names end with a site's domain.
const EXECUTABLE_EXTENSION_PATTERN = /\.(exe|scr|bat|cmd|pif|lnk|msi|ps1|vbs|js|jar|sh|apk|dmg)$/i;

export function isExecutableFile(path: string): boolean {
  return EXECUTABLE_EXTENSION_PATTERN.test(path);
}
