export { LinksScreen as default } from '../../../../../../features/links/links-screen';
