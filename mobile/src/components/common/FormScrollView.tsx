import { SPACING } from '@vieiro/common/tokens';
import { useRef, type ReactNode, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Returns the least scroll offset that shows the input, or its top if it exceeds the viewport. */
export function computeRevealOffset(top: number, height: number, viewportHeight: number): number {
  return Math.min(top, top + height + SPACING.lg - viewportHeight);
}

/**
 * Keeps the focused input in view when the keyboard shrinks the viewport. Android does that by
 * itself, and iOS only for single-line inputs.
 */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = computeRevealOffset(top, height, layout.height);
        if (offset > offsetRef.current) scrollViewRef.current?.scrollTo({ y: offset });
      },
    );
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={revealFocusedInput}
    />
  );
}
