/** Keys may contain only letters, digits, `.`, `-` and `_`, as the iOS keychain wrapper requires. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
