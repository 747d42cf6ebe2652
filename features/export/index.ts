export { ExportHistoryScreen } from './screens/ExportHistoryScreen';
export { ExportPreviewScreen } from './screens/ExportPreviewScreen';
export { ExportScreen } from './screens/ExportScreen';
