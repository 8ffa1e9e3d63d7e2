/** A late `goBack`, after an `await` or a second tap, would close another screen. */
export function goBackIfFocused(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
