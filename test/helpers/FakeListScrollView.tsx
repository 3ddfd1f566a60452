import { useFlashListContext } from '@shopify/flash-list';
import { type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, type ScrollViewProps, View } from 'react-native';

interface FakeListScrollViewProps extends ScrollViewProps {
  ref: Ref<unknown>;
}

/** React Native's mock ignores scroll commands. This one clamps them and reports them, as a native view does. */
export function FakeListScrollView({ ref, ...props }: FakeListScrollViewProps) {
  const listContext = useFlashListContext();
  const offsetY = useRef<number>(undefined);
  const reportedHeight = useRef(0);

  function scrollTo({ y }: { y: number }) {
    setTimeout(() => {
      const list = listContext?.getRef();
      if (!list) return;
      const contentSize = list.getChildContainerDimensions();
      const layoutMeasurement = list.getWindowSize();
      const clampedY = Math.max(0, Math.min(y, contentSize.height - layoutMeasurement.height));
      if (clampedY === offsetY.current) return;
      offsetY.current = clampedY;
      const event = { nativeEvent: { contentOffset: { x: 0, y: clampedY }, contentSize, layoutMeasurement } };
      props.onScroll?.(event as NativeSyntheticEvent<NativeScrollEvent>);
    });
  }

  useImperativeHandle(ref, () => ({ scrollTo, scrollToEnd: () => scrollTo({ y: Infinity }) }));

  useEffect(() => {
    const size = listContext?.getRef()?.getChildContainerDimensions();
    if (!size || size.height === reportedHeight.current) return;
    reportedHeight.current = size.height;
    props.onContentSizeChange?.(size.width, size.height);
  });

  const testProps = { testID: props.testID, getList: listContext?.getRef };
  return <View {...testProps}>{props.children}</View>;
}
