export { CrashScreen as ErrorBoundary } from '../src/features/shell/CrashScreen';
export { RootLayout as default } from '../src/features/shell/RootLayout';
