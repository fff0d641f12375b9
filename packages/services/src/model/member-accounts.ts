import type { AuthKind, Credentials } from './service-definition';

/** They concern requests, so a media server ignores them. */
export interface MemberPermissions {
  requiresApproval: boolean;
  /** Routing rules take effect only with this. */
  canSelectTarget: boolean;
}

export interface MemberSignIn {
  authKind: AuthKind;
  credentials: Credentials;
}

interface MemberIdentity {
  /** Unique among all members. */
  memberId: string;
  name: string;
  /** A new random value from the caller. */
  password: string;
}

/** Manages the restricted users of family members. Every method needs an administrator's credential. */
export interface MemberAccounts {
  /** Always creates a user, so that deleting it later removes nothing that existed before. */
  createAccount(member: MemberIdentity): Promise<{ accountId: string }>;
  /** Also withdraws any right to administer or delete that the server granted by default. */
  setPermissions(options: MemberPermissions & { accountId: string }): Promise<void>;
  /** Invalidates the sign-in that was issued before. */
  issueSignIn(options: MemberIdentity & { accountId: string }): Promise<MemberSignIn>;
  /** Succeeds when the user no longer exists. */
  deleteAccount(options: { accountId: string }): Promise<void>;
}
