/** For the end of an action: a screen that the user has left meanwhile must not close another. */
export function goBackIfFocused(navigation) {
  if (navigation.isFocused()) navigation.goBack();
}
