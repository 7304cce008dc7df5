import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { digest, getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { setTimeZone } from '../../../../test/setup/timeZone';
import { createCryptoAdapter } from '../cryptoAdapter';
import { createDatePickerAdapter } from '../datePickerAdapter';
import { createDeviceAdapter } from '../deviceAdapter';
import { selectByPlatform } from './nativeTestSupport';

jest.mock('expo-crypto');
jest.mock('expo-localization');
jest.mock('expo-network');
jest.mock('expo-splash-screen');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test('creating the device adapter keeps the splash screen', () => {
  createDeviceAdapter();
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('a locale without a language code is skipped', () => {
  const locales = [{ languageCode: null, regionCode: 'CH', currencyCode: 'CHF' }, { languageCode: 'fr' }];
  jest.mocked(getLocales).mockReturnValue(locales as unknown as ReturnType<typeof getLocales>);
  expect(createDeviceAdapter().getLocale()).toEqual({
    languageCodes: ['fr'],
    regionCode: 'CH',
    currencyCode: 'CHF',
  });
});

test('a connection without internet access is offline', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, isInternetReachable: false });
  expect(await createDeviceAdapter().isOnline()).toBe(false);
});

test('a digest keeps the leading zero of each byte', async () => {
  jest.mocked(digest).mockResolvedValue(Uint8Array.of(0x00, 0x0a, 0xff).buffer);
  expect(await createCryptoAdapter().calculateSha256(new Uint8Array(1))).toBe('000aff');
});

describe('createId', () => {
  const { createId } = createCryptoAdapter();

  function createIdAt(timeMs: number, randomByte: number) {
    jest.spyOn(Date, 'now').mockReturnValueOnce(timeMs);
    jest.mocked(getRandomValues).mockImplementationOnce((bytes) => bytes.fill(randomByte));
    return createId();
  }

  test('a later ID sorts after an earlier one', () => {
    expect(createIdAt(1_000, 0xff) < createIdAt(1_001, 0x00)).toBe(true);
  });

  test('the random bytes distinguish two IDs of one millisecond', () => {
    expect(createIdAt(1_000, 0x01)).not.toBe(createIdAt(1_000, 0x02));
  });
});

describe('date picker', () => {
  const { Calendar } = createDatePickerAdapter();
  const createCalendar = (onChange = jest.fn()) => (
    <Calendar
      date="2026-03-01"
      maxDate="2026-06-30"
      language="de"
      isDark
      accentColor="#F59E0B"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );

  test.each(['America/Los_Angeles', 'Pacific/Auckland'])('dates stay local in %s', (timeZone) => {
    setTimeZone(timeZone);
    const onChange = jest.fn();
    render(createCalendar(onChange));
    const options =
      jest.mocked(DateTimePicker).mock.lastCall?.[0] ??
      jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
    options?.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, options.value);
    expect(options?.value).toEqual(new Date(2026, 2, 1));
    expect(onChange).toHaveBeenCalledWith('2026-03-01');
  });

  test('a new render does not reopen the Android dialog', () => {
    render(createCalendar()).rerender(createCalendar());
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(selectByPlatform({ ios: 0, android: 1 }));
  });
});
