export { ImportProvider } from './components/ImportProvider';
export { LibraryScreen } from './screens/LibraryScreen';
