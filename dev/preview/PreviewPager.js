import { Children, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

/** The part of react-native-pager-view that the app uses. */
export function PreviewPager({ ref, onPageSelected, style, children }) {
  const scrollRef = useRef(null);
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  useImperativeHandle(ref, () => ({
    setPage: (index) => scrollRef.current.scrollTo({ x: index * width, animated: false }),
  }));

  function handleScroll({ nativeEvent }) {
    onPageSelected({ nativeEvent: { position: Math.round(nativeEvent.contentOffset.x / width) } });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={100}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      onScroll={handleScroll}
      style={style}
    >
      {Children.map(children, (child) => (
        <View style={{ width, height }}>{child}</View>
      ))}
    </ScrollView>
  );
}
