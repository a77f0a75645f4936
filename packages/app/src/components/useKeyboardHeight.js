import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android reports the keyboard only after it has moved.
const PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

/** 0 while the keyboard is closed, and always in a browser. */
export const useKeyboardHeight = () => {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${PHASE}Show`, ({ endCoordinates }) =>
        setHeight(endCoordinates.height)
      ),
      Keyboard.addListener(`keyboard${PHASE}Hide`, () => setHeight(0))
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
};
