import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import catalogAssetId from './assets/catalog/catalog.db';
import { createNativeServices } from './src/platform/adapters/createNativeServices';

const services = createNativeServices(catalogAssetId, process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { services }));
