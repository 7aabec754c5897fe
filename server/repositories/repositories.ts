import type { AccountRepository } from './account.repository';
import type { LocationRepository } from './location.repository';
import type { SignInRepository } from './sign-in.repository';

export interface Repositories {
  accounts: AccountRepository;
  locations: LocationRepository;
  signIns: SignInRepository;
  /** Rejects when the store does not answer. */
  checkConnection: () => Promise<void>;
}
