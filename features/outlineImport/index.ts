export { DetectScreen } from './screens/DetectScreen';
export { PasteListScreen } from './screens/PasteListScreen';
export { ReviewScreen } from './screens/ReviewScreen';
