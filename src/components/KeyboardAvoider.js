import { createContext, useContext } from 'react';
import { KeyboardAvoidingView } from 'react-native';

/** The distance from the top of the window to the screens, which a banner can push down. */
export const ScreenOffsetContext = createContext(0);

/** Keeps `children` above the keyboard. An edge-to-edge Android window does not resize itself. */
export function KeyboardAvoider(props) {
  const offset = useContext(ScreenOffsetContext);
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} {...props} />;
}
