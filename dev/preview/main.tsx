import { createRoot } from 'react-dom/client';

import { App } from '../../App/App';
import iconUrl from '../../App/Assets/Icon/icon.svg';
import { createRuntime } from '../../App/Services/createRuntime';
import { createPreviewServices } from './createPreviewServices';
import type { PreviewWindow } from './PreviewWindow';
import { setFontScale } from './setFontScale';
import { Workbench } from './Workbench/Workbench';

/** Equals the breakpoint in Workbench.css. The phone frame is narrower in both orientations. */
const MIN_WORKBENCH_WIDTH = 900;

document.querySelector('link[rel="icon"]')!.setAttribute('href', iconUrl);

const container = document.getElementById('root')!;
const root = createRoot(container);

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  root.render(<Workbench />);
} else {
  (window as PreviewWindow).setFontScale = setFontScale;
  document.body.className = 'phone-screen';
  root.render(<App {...createRuntime(createPreviewServices())} />);
}
