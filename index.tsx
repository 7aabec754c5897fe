import { registerRootComponent } from 'expo';

import { Root } from '@/Root';
import { readAppConfig } from '@/services/app-config';
import { createServices } from '@/services/create-services';

const services = createServices(readAppConfig());

registerRootComponent(() => <Root services={services} />);
