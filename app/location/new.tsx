export { NewLocationScreen as default } from '@/screens/location-editor/NewLocationScreen';
