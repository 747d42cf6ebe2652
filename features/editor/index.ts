export { EditorScreen } from './screens/EditorScreen';
