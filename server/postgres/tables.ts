import type { Generated, JSONColumnType } from 'kysely';

import type { CloudGrid } from '@/domain/forecast/cloud-run';

import type { SignInState } from '../repositories/sign-in.repository';

export interface LocationRow {
  account_id: string;
  id: string;
  revision: number;
  name: string;
  lat: number;
  lon: number;
  elevation_m: number | null;
  time_zone_id: string;
  notes: string;
  is_home: boolean;
  conflict_of: string | null;
  created_at: Date;
  updated_at: Date;
  deleted_at: Date | null;
}

export interface Tables {
  accounts: { id: Generated<string>; email: string; revision: Generated<number> };
  sessions: { token_hash: string; account_id: string; expires_at: Date };
  sign_ins: { email_hash: string; state: JSONColumnType<SignInState>; updated_at: Date };
  subscriptions: { account_id: string; product_id: string; expires_at: Date | null };
  forecast_runs: {
    id: Generated<string>;
    issued_at: Date;
    is_sample: boolean;
    grid: JSONColumnType<CloudGrid>;
  };
  forecast_steps: { run_id: string; valid_at: Date; percents: Uint8Array };
  locations: LocationRow;
  mutations: {
    account_id: string;
    location_id: string;
    id: string;
    conflict_copy_id: string | null;
    applied_revision: number | null;
  };
}
