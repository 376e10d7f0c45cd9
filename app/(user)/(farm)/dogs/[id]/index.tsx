export { DogScreen as default } from '@/features/dogs/DogScreen';
