/** Records and sends nothing until it is enabled. */
export interface CrashReporter {
  setEnabled: (isEnabled: boolean) => void;
  reportError: (error: unknown) => void;
  /** `routePattern` keeps its dynamic segments in brackets, such as `/row/[rowId]`. */
  recordScreen: (routePattern: string) => void;
}
