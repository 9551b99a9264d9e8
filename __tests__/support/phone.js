import { act, fireEvent } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { control, settle } from './app';

// What a phone does to the app besides taps.

export async function pressBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

export async function sendToBackground() {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, at) => !results[at].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  await act(() => listeners.forEach(listener => listener('background')));
  await settle();
}

/** Drags from `element` by `distance` points to the right, in the list that was drawn last. */
export async function swipe(element, distance) {
  // A touch reaches the outer views first, and then a Pressable claims it.
  await fireEvent(element, 'startShouldSetResponderCapture');
  await fireEvent(element, 'pressIn');
  await act(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN, absoluteX: 200 },
      { state: State.ACTIVE, absoluteX: 200 + distance },
    ]),
  );
  await settle();
}

/** Picks one of a control's actions, as a screen reader does. */
export async function runAction(name, label) {
  const element = control(name);
  const action = element.props.accessibilityActions.find(
    other => other.label === label,
  );
  // Not fireEvent, which would wait for the answer to a sheet that the action opens.
  await act(() => {
    element.props.onAccessibilityAction({
      nativeEvent: { actionName: action.name },
    });
  });
  await settle();
}
