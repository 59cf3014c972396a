import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('@/assets/images/logo.png')}
      style={{ width: size, height: size, borderRadius: size * 0.24 }}
    />
  );
}
