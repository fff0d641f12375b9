/** Present while a family member uses this device. It is never synced. */
export interface FamilyMode {
  memberName: string;
  /** The only profile that can be active. */
  profileId: string;
  /** The only services of that profile that are connected. */
  serviceIds: string[];
  /** The profile that was active before. Null stands for Onboarding. */
  previousProfileId: string | null;
  /** Names the secure store's entry of the PIN that ends family mode. */
  secretRef: string;
}
