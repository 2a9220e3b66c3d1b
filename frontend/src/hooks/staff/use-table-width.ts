import { useWindowDimensions } from 'react-native';

const TABLE_WIDTH = 960;

/** Whether a list's rows have room to stand as columns, as at a desk. */
export function useHasTableWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= TABLE_WIDTH * fontScale;
}
