import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {createAppRuntime} from '../runtime';
import {createPreviewServices} from './preview/createPreviewServices';
import {createPreviewControls} from './preview/previewControls';

async function startPreview(container: HTMLElement) {
  const {services, eventLog} = await createPreviewServices();
  const runtime = createAppRuntime(services);
  window.previewControls = createPreviewControls(runtime, services, eventLog);
  createRoot(container).render(<App runtime={runtime} initialMetrics={null} />);
}

void startPreview(document.getElementById('root')!);
