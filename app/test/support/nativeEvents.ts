import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';

export const SCREEN_HEIGHT = Dimensions.get('screen').height;
export const KEYBOARD_HEIGHT = 400;

export function emitLayout(element, height: number) {
  const layout = { x: 0, y: 0, width: 390, height };
  return act(async () => fireEvent(element, 'layout', { nativeEvent: { layout }, persist() {} }));
}

export function emitKeyboardShow() {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { height: KEYBOARD_HEIGHT, screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT };
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

/** Android's back button, while no modal is open. */
export const emitBackPress = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
