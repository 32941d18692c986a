export { LinkScreen as default } from '../../../../../../features/links/link-screen';
