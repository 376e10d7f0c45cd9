export { Photo } from './Photo';
export { PhotosField } from './PhotosField';
export { PhotoStrip } from './PhotoStrip';
export { KeptPhotos } from './KeptPhotos';
export { UnsentPhotoNotice } from './UnsentPhotoNotice';
export { usePhoto } from './usePhoto';
