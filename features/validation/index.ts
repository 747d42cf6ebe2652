export { ValidationScreen } from './screens/ValidationScreen';
