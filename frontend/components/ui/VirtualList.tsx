import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** FlashList, which throws when a row's measurement arrives after the list has shrunk past that row. */
export function VirtualList<Item>(props: Props<Item>) {
  const length = useRef(0);
  length.current = props.data?.length ?? 0;
  const GuardedCell = useMemo(
    () =>
      function Cell({ index, onLayout, ...rest }: ViewProps & { index: number }) {
        return <View {...rest} onLayout={(event) => index < length.current && onLayout?.(event)} />;
      },
    [],
  );
  return <FlashList CellRendererComponent={GuardedCell} {...props} />;
}
