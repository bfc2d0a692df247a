import type { DemoServices, PlatformServices } from '../../App/Services/PlatformServices';
import { createFakeServices, SAMPLE_MONITORS } from '../FakeServices';
import { browserDocumentPicker, browserStorage, downloadFile } from './browserServices';
import type { PreviewWindow } from './PreviewWindow';

/** Creates the stand-ins and publishes them as `window.fakeServices`. */
export function createPreviewServices(): PlatformServices & DemoServices {
  const previewWindow: PreviewWindow = window;
  const options = { monitors: SAMPLE_MONITORS, ...previewWindow.fakeServicesOptions };
  const fakes = createFakeServices(options);
  previewWindow.fakeServices = fakes;

  fakes.fileSharer.onShare = downloadFile;
  // A page cannot write a PDF, so it downloads the HTML that the phone would print.
  fakes.pdfWriter.onShare = ({ fileName, html }) =>
    downloadFile({
      fileName: fileName.replace(/\.pdf$/, '.html'),
      mimeType: 'text/html',
      text: html,
    });

  return {
    ...fakes,
    storage: options.storage ? fakes.storage : browserStorage,
    documentPicker: browserDocumentPicker,
  };
}
