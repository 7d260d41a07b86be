import { type RefObject, useEffect } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';

// The scroll view's padding, and room for the hint or error below the input.
export const INPUT_CLEARANCE = 48;

/** Android scrolls to the focused input when the keyboard shrinks its scroll view. On iOS, React Native does not. */
export function useScrollToFocusedInput(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollViewRef.current && contentRef.current) scrollToFocusedInput(scrollViewRef.current, contentRef.current);
    });
    return () => subscription.remove();
  }, [scrollViewRef, contentRef]);
}

function scrollToFocusedInput(scrollView: ScrollView, content: View): void {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef()?.getBoundingClientRect();
  if (!input || !viewport || !content.contains(input)) return;

  const inputRect = input.getBoundingClientRect();
  // Scrolling to the end of an input that is taller than the viewport could hide its caret.
  if (inputRect.bottom <= viewport.bottom || inputRect.height > viewport.height) return;

  const inputEndOffset = inputRect.bottom - content.getBoundingClientRect().top;
  scrollView.scrollTo({ y: inputEndOffset + INPUT_CLEARANCE - viewport.height });
}
