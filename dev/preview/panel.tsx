import {createRoot} from 'react-dom/client';
import {ControlPanel} from './ControlPanel';

const REFRESH_INTERVAL_MS = 200;

const root = createRoot(document.getElementById('panel')!);

function renderPanel() {
  const controls =
    document.querySelector('iframe')?.contentWindow?.previewControls;
  root.render(controls && <ControlPanel controls={controls} />);
}

// The controls are plain mutable objects in another frame, so the panel polls.
setInterval(renderPanel, REFRESH_INTERVAL_MS);
