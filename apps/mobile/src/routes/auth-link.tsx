export { AuthLinkScreen as default } from '../features/auth/auth-link-screen';
