import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { clamp } from '../utils/math';

type Field = Pick<View, 'measureLayout'> | null;

/** Scrolls a field into view. */
export const Reveal = createContext<((field: Field) => void) | null>(null);

/** For a field's label above it, and its error or suggestions below. */
const ROOM = { above: 16, below: 80 };

/** Keeps the field being typed in above the keyboard. */
export const useFormScroll = () => {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 }).current;

  const reveal = useCallback(
    (field: Field) => {
      if (!content.current) return;
      field?.measureLayout(content.current, (_x, top, _width, height) => {
        const least = top + height + ROOM.below - viewport.height;
        const y = clamp(viewport.top, least, top - ROOM.above);
        scroller.current?.scrollTo({ y: Math.max(0, y) });
      });
    },
    [viewport],
  );
  useFocusEffect(
    useCallback(() => {
      const watching = Keyboard.addListener('keyboardDidShow', () =>
        reveal(TextInput.State.currentlyFocusedInput()),
      );
      return () => watching.remove();
    }, [reveal]),
  );

  const tracking: ScrollViewProps = {
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => (viewport.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) =>
      (viewport.height = nativeEvent.layout.height),
  };
  return { scrollView: { ref: scroller, ...tracking }, content, reveal };
};
