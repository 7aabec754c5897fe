export { EclipseScreen as default } from '@/screens/eclipse/EclipseScreen';
