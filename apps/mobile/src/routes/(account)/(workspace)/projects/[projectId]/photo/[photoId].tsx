export { PhotoDetailScreen as default } from '../../../../../../features/photos/photo-detail-screen';
