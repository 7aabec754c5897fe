import { registerRootComponent } from 'expo';

import { Root } from '@/Root';

import { createDevServices } from './create-dev-services';

const services = createDevServices();

registerRootComponent(() => <Root services={services} />);
