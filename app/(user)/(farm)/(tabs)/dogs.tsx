export { DogsScreen as default } from '@/features/dogs/DogsScreen';
