import { registerRootComponent } from 'expo';

import { Root } from '@/root';
import { createServices } from '@/services/create-services';

const services = createServices();

registerRootComponent(() => <Root services={services} />);
