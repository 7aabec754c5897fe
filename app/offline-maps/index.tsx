export { OfflineMapsScreen as default } from '@/screens/offline-maps/OfflineMapsScreen';
