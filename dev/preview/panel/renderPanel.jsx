import {fetchEnvironment} from '../toolsClient.js';
import './panel.css';
import {PreviewPage} from './PreviewPage.jsx';

export async function renderPage(root) {
  root.render(<PreviewPage environment={await fetchEnvironment()} />);
}
