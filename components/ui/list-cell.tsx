import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. FlashList throws when a layout
 * event arrives for an index that it no longer has: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...props }: ListCellProps): ReactElement {
  const mountedIndexRef = useRef<number>(null);

  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent): void {
    if (mountedIndexRef.current === index) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
