import { createRoot } from 'react-dom/client';
import { createServices } from '../../src/createServices';
import { Preview } from './Preview';

/** Does what index.js does on a phone, and exposes `window.milepost` to tests and the console. */
export async function startApp({ platform, switches, options }) {
  const { serverUrl, isAutomotive } = options;
  // Loaded fonts keep text measurements from changing after the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  const services = createServices(platform, { serverUrl, isAutomotive });
  const starting = services.start();

  createRoot(document.getElementById('root')).render(
    <Preview services={services} switches={switches} options={options} />,
  );
  await starting;
  window.milepost = { services, platform, switches };
}
