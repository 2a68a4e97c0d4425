/** Files that outlast a restart, each under its MediaStore path. */
export interface DeviceFolder {
  copyIn(path: string, uri: string): Promise<void>;
  /** Good for this run of the app only, so never store it. */
  uriOf(path: string): Promise<string | undefined>;
  remove(path: string): Promise<void>;
}
