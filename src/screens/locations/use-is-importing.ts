import { useKmlImportStore } from '@/stores/kml-import.store';

export const useIsImporting = (): boolean => useKmlImportStore((state) => state.status?.phase === 'running');
