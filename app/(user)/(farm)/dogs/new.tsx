export { NewDogScreen as default } from '@/features/dogs/DogForm';
