export { DetectScreen } from './screens/DetectScreen';
export { FindSimilarScreen } from './screens/FindSimilarScreen';
export { NewVersionScreen } from './screens/NewVersionScreen';
export { PasteListScreen } from './screens/PasteListScreen';
export { PickHeadingScreen } from './screens/PickHeadingScreen';
export { ReviewScreen } from './screens/ReviewScreen';
