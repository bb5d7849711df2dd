import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { PreviewPage } from './panel/PreviewPage';
import { createPreviewControls } from './preview/createPreviewControls';
import { suppressClickAfterDrag } from './preview/suppressClickAfterDrag';

const PANEL_MIN_WIDTH = 1200;

const root = createRoot(document.getElementById('root') as HTMLElement);
const hasPanel =
  window.innerWidth >= PANEL_MIN_WIDTH &&
  !new URLSearchParams(location.search).has('app');

if (hasPanel) {
  root.render(<PreviewPage />);
} else {
  suppressClickAfterDrag();
  let launchCount = 0;
  window.preview = await createPreviewControls({
    showApp: services =>
      root.render(<App key={launchCount++} services={services} />),
    showMessage: text => root.render(<p className="host-message">{text}</p>),
  });
  window.dispatchEvent(new Event('previewready'));
}
