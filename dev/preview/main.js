import {createRoot} from 'react-dom/client';
import {loadFonts} from './loadFonts.js';

const MAX_PHONE_WIDTH = 600;

// The panel shows this same page in a narrow iframe, which makes it the phone.
const pageModule =
  window.innerWidth <= MAX_PHONE_WIDTH
    ? import('./phone/renderPhone.jsx')
    : import('./panel/renderPanel.jsx');

const [{renderPage}] = await Promise.all([pageModule, loadFonts()]);
await renderPage(createRoot(document.getElementById('root')));
