export { NotFoundScreen as default } from '@/screens/failure/NotFoundScreen';
