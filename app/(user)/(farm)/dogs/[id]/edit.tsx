export { EditDogScreen as default } from '@/features/dogs/DogForm';
