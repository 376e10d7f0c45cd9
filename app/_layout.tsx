export { RootLayout as default } from '@/features/shell/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/features/shell/Trouble';
