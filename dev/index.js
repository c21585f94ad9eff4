import { createRoot } from 'react-dom/client';
import { readPreviewOptions } from './previewOptions';
import { startApp } from './startApp';
import { Workbench } from './Workbench';

const MAX_PHONE_WIDTH = 600;

const options = readPreviewOptions();
const rootElement = document.getElementById('root');

if (options.frame === 'none' || window.innerWidth <= MAX_PHONE_WIDTH) {
  startApp(rootElement, options);
} else {
  createRoot(rootElement).render(<Workbench options={options} />);
}
