export { ImportProvider } from './components/ImportProvider';
export { RecoveryNotice } from './components/RecoveryNotice';
export { LibraryScreen } from './screens/LibraryScreen';
