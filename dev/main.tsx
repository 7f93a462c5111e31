import { createRoot } from 'react-dom/client';
import { ControlPanel } from './panel/ControlPanel';
import { DesktopLayout } from './panel/DesktopLayout';
import { startApp } from './startApp';

const MAX_PHONE_WIDTH = 740;

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no #root element.');
}
const root = createRoot(container);

if (new URLSearchParams(location.search).has('panel')) {
  root.render(<ControlPanel />);
} else if (window.innerWidth > MAX_PHONE_WIDTH) {
  root.render(<DesktopLayout />);
} else {
  void startApp(root);
}
