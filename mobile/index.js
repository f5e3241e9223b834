import { registerRootComponent } from 'expo';
import { crashlyticsReporter } from './adapters/crashlyticsReporter.js';
import { deviceAdapters } from './adapters/deviceAdapters.js';
import { App } from './App.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const adapters = { ...deviceAdapters, crashReporter: crashlyticsReporter };

registerRootComponent(function ProductionApp() {
  return <App apiUrl={apiUrl} adapters={adapters} />;
});
