import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';

/** Centres the item with `selectedKey` in its ScrollView whenever it is selected while out of view. */
export function useScrollIntoView(selectedKey: string) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [itemLayouts, setItemLayouts] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = itemLayouts[selectedKey];

  useEffect(() => {
    if (!selectedLayout || viewportHeight === 0) return;
    const top = selectedLayout.y - scrollOffset.current;
    if (top >= 0 && top + selectedLayout.height <= viewportHeight) return;
    scrollViewRef.current?.scrollTo({ y: selectedLayout.y - viewportHeight / 2, animated: false });
  }, [selectedLayout, viewportHeight]);

  const listeners: ScrollViewProps = {
    scrollEventThrottle: 100,
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onScroll({ nativeEvent }) {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };

  const trackItemLayout =
    (key: string) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setItemLayouts((layouts) => ({ ...layouts, [key]: layout }));

  return { scrollViewProps: { ...listeners, ref: scrollViewRef }, trackItemLayout };
}
