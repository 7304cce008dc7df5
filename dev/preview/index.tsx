import { registerRootComponent } from 'expo';
import { App } from '../../App';
import type { Services } from '../../src/platform/Services';
import { startApp } from '../../src/services/startApp';
import { loadDemoCollection } from '../demo/loadDemoCollection';
import { createPreviewServices } from './createPreviewServices';
import { parsePreviewOptions } from './previewOptions';

async function loadDemoOnce(services: Services, setCount: number | undefined): Promise<void> {
  const context = await startApp(services);
  if (!context.settings.getState().isOnboardingComplete) await loadDemoCollection(context, setCount);
  await context.database.close();
}

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  document.body.classList.toggle('phone-insets', options.insets);
  const services = await createPreviewServices(options);
  if (options.demo) await loadDemoOnce(services, options.demo === true ? undefined : options.demo);
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
