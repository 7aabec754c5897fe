export { RegionEditorScreen as default } from '@/screens/offline-maps/RegionEditorScreen';
