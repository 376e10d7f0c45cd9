export { routeForLink as redirectSystemPath } from '@/features/sign-in/routeForLink';
