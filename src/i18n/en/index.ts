export { astronomy } from './astronomy';
export { common } from './common';
export { details } from './details';
export { locations } from './locations';
export { map } from './map';
export { settings } from './settings';
