import type { BoundingBox } from '@/domain/types';

export interface PackDefinition {
  name: string;
  styleUrl: string;
  /** Must not cross the antimeridian. */
  bounds: BoundingBox;
  minZoom: number;
  maxZoom: number;
}

export interface PackProgress {
  /** 0 to 1. */
  fraction: number;
  bytes: number;
}

export interface OfflinePackService {
  /** Starts the pack, or resumes it when it exists. Resolves to its size once complete, and rejects on abort. */
  downloadPack: (
    pack: PackDefinition,
    onProgress: (progress: PackProgress) => void,
    abortSignal: AbortSignal,
  ) => Promise<number>;
  /** Does nothing when the pack does not exist. */
  deletePack: (name: string) => Promise<void>;
}
