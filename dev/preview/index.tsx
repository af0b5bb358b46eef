import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createBrowserServices } from './createBrowserServices';
import { createDevice } from './device';

const apiUrl = window.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';

window.device = createDevice();

void createBrowserServices(window.device, apiUrl).then((services) => {
  registerRootComponent(() => <App services={services} />);
});
