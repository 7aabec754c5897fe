export { EditLocationScreen as default } from '@/screens/location-editor/EditLocationScreen';
