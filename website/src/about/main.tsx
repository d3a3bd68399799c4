import { renderPage } from '../page/renderPage';
import { AboutPage } from './AboutPage';

renderPage(<AboutPage />);
