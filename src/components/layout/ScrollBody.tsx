import { type PropsWithChildren, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  TextInput,
  type View,
} from 'react-native';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';

/** The scrolling column of cards below a header. */
export function ScrollBody({ children }: PropsWithChildren) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);

  // The keyboard shrinks this view, and iOS then leaves the focused field out of sight.
  function revealFocusedInput(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current || viewportHeight === 0) {
      return;
    }
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = top + height + sizes.gutter - viewportHeight;
      if (requiredOffset > offsetRef.current) {
        scrollRef.current?.scrollTo({ y: requiredOffset });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      // Lets a hardware keyboard scroll content that has no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
      scrollEventThrottle={100}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
    >
      <Content ref={contentRef} collapsable={false}>
        {children}
      </Content>
    </ScrollView>
  );
}

const Content = styled.View`
  gap: ${spacing.md}px;
  padding: ${sizes.gutter}px;
`;
