export { ConflictScreen as default } from '@/screens/conflict/ConflictScreen';
