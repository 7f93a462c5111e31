import { type PropsWithChildren, useCallback, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  TextInput,
  type View,
} from 'react-native';
import styled from 'styled-components/native';
import { sizes, spacing } from '../../theme/scales';
import { typography } from '../../theme/typography';
import { RevealInputContext } from './revealInputContext';

/** Two lines and a margin. */
const FIELD_MESSAGE_HEIGHT = 2 * typography.caption.lineHeight + spacing.md;

/** The scrolling column of cards below a header. */
export function ScrollBody({ children }: PropsWithChildren) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  const revealFocusedInput = useCallback(() => {
    const viewportHeight = viewportHeightRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current || viewportHeight === 0) {
      return;
    }
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset =
        top + height + FIELD_MESSAGE_HEIGHT - viewportHeight;
      if (requiredOffset > offsetRef.current) {
        scrollRef.current?.scrollTo({ y: requiredOffset });
      }
    });
  }, []);

  // The keyboard shrinks this view, and iOS then leaves the focused field hidden.
  function handleLayout(event: LayoutChangeEvent) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    revealFocusedInput();
  }

  return (
    <ScrollView
      ref={scrollRef}
      // Lets a hardware keyboard scroll content that has no controls.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      scrollEventThrottle={100}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
      }}
    >
      <Content ref={contentRef} collapsable={false}>
        <RevealInputContext value={revealFocusedInput}>
          {children}
        </RevealInputContext>
      </Content>
    </ScrollView>
  );
}

const Content = styled.View`
  gap: ${spacing.md}px;
  padding: ${sizes.gutter}px;
`;
