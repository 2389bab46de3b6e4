import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createNativeServices } from '@/services/native';

const services = createNativeServices();

registerRootComponent(() => <AppRoot services={services} />);
