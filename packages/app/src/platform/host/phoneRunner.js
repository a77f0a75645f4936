import AsyncStorage from '@react-native-async-storage/async-storage';
import { Runner } from '@tickwell/runner';
import * as Device from 'expo-device';

import { BotRunner } from '../../../modules/bot-runner';
import { apiClient } from '../../api/client';
import { i18n } from '../../i18n';

const STORAGE_KEY = 'tickwell.device';

const getPhoneName = () =>
  Device.deviceName?.trim() || Device.modelName || i18n.t('hosts.kinds.phone');

// The timeout of axios is native, so it also fires while JavaScript timers are frozen.
const request = async ({ method, path, body, timeoutMs }) => {
  try {
    const { status, data } = await apiClient.request({
      method,
      url: path,
      data: body,
      timeout: timeoutMs
    });
    return { status, body: data };
  } catch (error) {
    if (!error.status) throw error;
    return { status: error.status, body: error.body };
  }
};

const storage = {
  read: async () => JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)),
  write: value => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(value))
};

/** `listeners` are the Runner's `onStatus` and `onNotifications`. */
export const createPhoneRunner = listeners =>
  new Runner({
    device: {
      kind: 'phone',
      name: getPhoneName(),
      runsInBackground: BotRunner !== null
    },
    now: () => Date.now(),
    request,
    storage,
    ...listeners
  });
