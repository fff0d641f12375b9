import { Dimensions } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const WIDE_WINDOW = { width: 1194, height: 834 };

export function setWindowSize(size: { width: number; height: number }): void {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}
