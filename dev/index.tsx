import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Root } from '@/Root';

import { createDevServices } from './create-dev-services';
import { SandboxPaymentSheet } from './forecast/SandboxPaymentSheet';

const services = createDevServices();

registerRootComponent(() => (
  <SafeAreaProvider>
    <Root services={services} />
    <SandboxPaymentSheet />
  </SafeAreaProvider>
));
