import { View } from 'react-native';

/** Sets the result of every view's `measure`. Jest has no layout, and never calls its callback. */
export function setMeasuredHeight(height: number) {
  View.prototype.measure.mockImplementation((onMeasure) => onMeasure(0, 0, 390, height, 0, 180));
}
