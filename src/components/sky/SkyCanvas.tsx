export { SkiaSkyCanvas as SkyCanvas } from './SkiaSkyCanvas';
