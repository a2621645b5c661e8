import { createContext, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

type ScrollToField = (field: Pick<View, 'measureLayout'> | null) => void;

const SPACE_ABOVE_FIELD = 48;

/** Provided by the scroll container around a form. */
export const ScrollToFieldContext = createContext<ScrollToField | null>(null);

export function useScrollToField(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): ScrollToField {
  return (field) => {
    if (!field || !contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, y - SPACE_ABOVE_FIELD) });
    });
  };
}
