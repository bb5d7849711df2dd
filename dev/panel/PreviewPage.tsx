import { useState, type SyntheticEvent } from 'react';
import type { PreviewControls } from '../preview/previewControls';
import { ControlPanel } from './ControlPanel';

/** The app runs in an iframe, so that its window, dialogs and safe area are the phone frame's. */
export function PreviewPage() {
  const [controls, setControls] = useState<PreviewControls | null>(null);

  function handleFrameLoad(event: SyntheticEvent<HTMLIFrameElement>) {
    const appWindow = event.currentTarget.contentWindow;
    function adoptControls() {
      if (appWindow?.preview) {
        window.preview = appWindow.preview;
        setControls(appWindow.preview);
      }
    }
    appWindow?.addEventListener('previewready', adoptControls);
    adoptControls();
  }

  return (
    <main className="preview-page">
      <iframe
        className="phone-frame"
        title="Inferometer"
        src="/?app"
        onLoad={handleFrameLoad}
      />
      <aside className="control-panel" aria-label="Preview controls">
        <h1>Inferometer preview</h1>
        <p>
          Inference is real llama.cpp on this computer. The sample models are
          generated, and their text is scripted.
        </p>
        {controls && <ControlPanel controls={controls} />}
      </aside>
    </main>
  );
}
