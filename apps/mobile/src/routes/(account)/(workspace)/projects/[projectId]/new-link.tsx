export { NewLinkScreen as default } from '../../../../../features/links/new-link-screen';
