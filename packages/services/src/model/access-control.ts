export interface AccountWithAccess {
  id: string;
  name: string;
}

/** Ends the access of accounts that the app did not create. Every method needs the server owner's credential. */
export interface AccessControl {
  /** Without the server's owner and its administrators. */
  listAccounts(): Promise<AccountWithAccess[]>;
  /**
   * Deletes neither the account nor its watch history. Succeeds when the account already has no access, and fails when
   * it has become an administrator.
   */
  revokeAccess(options: { accountId: string }): Promise<void>;
}
