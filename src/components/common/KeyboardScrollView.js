import { useCallback, useEffect, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";

// Leaves room for the error or hint below the input.
const BOTTOM_MARGIN = 40;

/** A ScrollView that reveals its focused input after the keyboard has reduced its height. */
export default function KeyboardScrollView({ onScroll, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    const contentView = scrollViewRef.current?.getInnerViewRef();
    // The measurement does not call back for an input outside this ScrollView.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentView,
      (_x, y, _width, inputHeight) => {
        const { offset, height } = viewportRef.current;
        const minOffset = Math.min(y + inputHeight + BOTTOM_MARGIN - height, y);
        if (minOffset > offset) scrollViewRef.current?.scrollTo({ y: minOffset });
      },
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  function handleLayout({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    // On iOS the new height precedes "keyboardDidShow". On Android it follows.
    if (hasShrunk && Keyboard.isVisible()) revealFocusedInput();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      {...scrollViewProps}
    />
  );
}
