import {createRoot} from 'react-dom/client';
import {createApi} from '../../src/api';
import {App} from '../../src/App';
import {createBrowserServices} from '../browser/createBrowserServices';
import {API_URL} from './apiUrl';
import {DevelopmentPage} from './DevelopmentPage';

const MIN_PANEL_WINDOW_WIDTH = 860;

// A browser fetches a font at its first use, which fails offline. A phone has them all bundled.
document.fonts.forEach(font => font.load());

const root = createRoot(document.getElementById('root'));

// A wide window shows the panel beside a phone-sized frame, which loads this same page.
if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  root.render(<DevelopmentPage />);
} else {
  const services = {...createBrowserServices(), api: createApi({baseUrl: API_URL})};
  root.render(<App services={services} />);
}
