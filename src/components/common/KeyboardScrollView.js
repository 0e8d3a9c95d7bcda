import { useEffect, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";

// Leaves room for the error or hint below the input.
const BOTTOM_MARGIN = 40;

/** A ScrollView that reveals its focused input after the keyboard has reduced its height. */
export default function KeyboardScrollView({ onScroll, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function revealInput(_x, y, _width, inputHeight) {
      const { offset, height } = viewportRef.current;
      const minOffset = Math.min(y + inputHeight + BOTTOM_MARGIN - height, y);
      if (minOffset > offset) scrollViewRef.current?.scrollTo({ y: minOffset });
    }

    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const contentView = scrollViewRef.current?.getInnerViewRef();
      // The measurement does not call back for an input outside this ScrollView.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, revealInput);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...scrollViewProps}
    />
  );
}
