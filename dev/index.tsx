import './preview.css';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { createStandInServices } from './services';

// `npm run screenshots` stores the address of its own server before the page loads.
const apiUrl = localStorage.getItem('dev/apiUrl') ?? `http://${location.hostname}:8080`;
const services = createStandInServices(apiUrl);

registerRootComponent(() => <AppRoot services={services} />);
