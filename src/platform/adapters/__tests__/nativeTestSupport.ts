import { Platform } from 'react-native';

export function createCodedError(code: string): Error {
  return Object.assign(new Error('Localized message'), { code });
}

/** Returns the value that belongs to the platform of the running jest project. */
export function selectByPlatform<Value>(values: { ios: Value; android: Value }): Value {
  return Platform.OS === 'ios' ? values.ios : values.android;
}
