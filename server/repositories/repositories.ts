import type { AccountRepository } from './account.repository';
import type { ForecastRepository } from './forecast.repository';
import type { LocationRepository } from './location.repository';
import type { SignInRepository } from './sign-in.repository';
import type { SubscriptionRepository } from './subscription.repository';

export interface Repositories {
  accounts: AccountRepository;
  forecasts: ForecastRepository;
  locations: LocationRepository;
  signIns: SignInRepository;
  subscriptions: SubscriptionRepository;
  /** Rejects when the store does not answer. */
  checkConnection: () => Promise<void>;
}
