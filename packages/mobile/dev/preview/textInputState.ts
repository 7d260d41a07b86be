import { TextInput } from 'react-native';

/** A sheet's text input calls `currentlyFocusedInput` on blur, and react-native-web lacks that function. */
export function installTextInputPolyfill(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
