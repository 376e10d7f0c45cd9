export { CareDue } from './CareDue';
