export { redirectIncomingDocument as redirectSystemPath } from '@/actions/incoming-document';
