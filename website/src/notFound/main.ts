// The page is rendered at build time. These imports only bring its style sheets into the bundle.
import '../page/globalStyles';
import './NotFoundPage';
