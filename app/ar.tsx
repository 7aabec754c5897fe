export { ArScreen as default } from '@/screens/ar/ArScreen';
