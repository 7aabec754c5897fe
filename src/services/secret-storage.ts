export interface SecretStorage {
  /** Resolves to null when nothing is stored. `key` may hold letters, digits, ".", "-" and "_". */
  readSecret: (key: string) => Promise<string | null>;
  writeSecret: (key: string, value: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
}
