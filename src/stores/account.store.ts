import { create } from 'zustand';

import type { Account } from '@/storage/account.repository';

export interface AccountState {
  /** The account whose locations are shown. It stays when its token is refused. */
  account: Account | null;
  /** Null when signed out, and after the server has refused it. */
  token: string | null;
}

export const useAccountStore = create<AccountState>(() => ({ account: null, token: null }));
