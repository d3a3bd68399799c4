import { renderPage } from '../page/renderPage';
import { NotFoundPage } from './NotFoundPage';

renderPage(<NotFoundPage />);
