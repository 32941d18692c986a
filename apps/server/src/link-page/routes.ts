import { FILE_ROUTES } from './file-routes';
import { OPEN_ROUTES } from './open-routes';
import { PAGE_ROUTES } from './page-routes';
import { UNLOCK_ROUTE } from './unlock-route';

export const LINK_PAGE_ROUTES = [...PAGE_ROUTES, UNLOCK_ROUTE, ...OPEN_ROUTES, ...FILE_ROUTES];
