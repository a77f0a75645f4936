import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

export const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

export const pressAndroidBack = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
