export { GalleryScreen as default } from '../../../../../../features/photos/gallery-screen';
