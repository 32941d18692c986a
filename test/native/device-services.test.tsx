import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import DateTimePicker from '@react-native-community/datetimepicker';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { MIGRATIONS, SCHEMA } from '@site-inspection/mobile/src/database/schema';
import { registerBackgroundSync } from '@site-inspection/mobile/src/native/background-sync';
import { createSqliteAdapter } from '@site-inspection/mobile/src/native/database-adapter';
import { NativeDatePicker } from '@site-inspection/mobile/src/native/date-picker';
import { convertPermission, getDeviceLocale, playHaptic } from '@site-inspection/mobile/src/native/device';
import { createSentryMonitoring } from '@site-inspection/mobile/src/native/monitoring';
import { createNativeNetworkService } from '@site-inspection/mobile/src/native/network';
import { nativeSecureStorage } from '@site-inspection/mobile/src/native/secure-storage';
import { nativeStoreClient } from '@site-inspection/mobile/src/native/store-client';
import { render } from '@testing-library/react-native';
import type { PermissionResponse } from 'expo';
import * as BackgroundTask from 'expo-background-task';
import * as Haptics from 'expo-haptics';
import * as Iap from 'expo-iap';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

jest.mock('@nozbe/watermelondb/adapters/sqlite');
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setTag: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-background-task');
jest.mock('expo-haptics');
jest.mock('expo-iap');
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'US', measurementSystem: 'us' }] }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 7, setItemAsync: jest.fn() }));
jest.mock('expo-task-manager');

beforeEach(() => jest.clearAllMocks());

test('SQLite uses JSI only on iOS', () => {
  createSqliteAdapter({ dbName: 'workspace', schema: SCHEMA, migrations: MIGRATIONS });

  expect(SQLiteAdapter).toHaveBeenCalledWith(
    expect.objectContaining({ dbName: 'workspace', jsi: Platform.OS === 'ios' }),
  );
});

test('the session is stored so that a locked iPhone can read it', async () => {
  await nativeSecureStorage.setItem('session', '{}');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', '{}', { keychainAccessible: 7 });
});

test.each([
  ['none', 'none'],
  ['wifi', 'wifi'],
  ['ethernet', 'wifi'],
  ['cellular', 'cellular'],
  ['unknown', 'cellular'],
])('network type %s is reported as %s', (type, expectedType) => {
  const listener = jest.fn();
  createNativeNetworkService('https://example.com').watchConnection(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ type } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedType);
});

test('the server URL may end with a slash', () => {
  expect(createNativeNetworkService('https://example.com/').apiUrl).toBe('https://example.com');
});

test('the background task runs a sync', async () => {
  const runSync = jest.fn(() => Promise.resolve());
  await registerBackgroundSync(runSync);
  const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.lastCall ?? [];

  await runTask?.({} as TaskManager.TaskManagerTaskBody);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(runSync).toHaveBeenCalledTimes(1);
});

test.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])('granted %s and canAskAgain %s is %s', (granted, canAskAgain, expectedState) => {
  expect(convertPermission({ granted, canAskAgain } as PermissionResponse)).toBe(expectedState);
});

test('a US locale uses feet', () => {
  expect(getDeviceLocale()).toEqual({ regionCode: 'US', usesFeet: true });
});

test('an error plays the error notification', async () => {
  await playHaptic('error');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
});

test('the date picker reports the local calendar date', () => {
  const onDate = jest.fn();
  render(<NativeDatePicker value="2027-01-09" onChange={onDate} onConfirm={onDate} onCancel={jest.fn()} />);

  jest
    .mocked(DateTimePicker)
    .mock.lastCall?.[0].onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, new Date(2027, 0, 15, 23, 30));

  expect(onDate).toHaveBeenCalledWith('2027-01-15');
});

describe('monitoring', () => {
  test('tags events with the workspace id', () => {
    createSentryMonitoring('https://key@localhost/1').setWorkspaceId('workspace-1');

    expect(Sentry.setTag).toHaveBeenCalledWith('workspace_id', 'workspace-1');
  });

  test('is disabled without a DSN', () => {
    createSentryMonitoring(undefined);

    expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ enabled: false }));
  });

  test('records no screenshot and no breadcrumb', () => {
    createSentryMonitoring('https://key@localhost/1');

    expect(Sentry.init).toHaveBeenCalledWith(
      expect.objectContaining({ attachScreenshot: false, attachViewHierarchy: false, maxBreadcrumbs: 0 }),
    );
  });

  test('removes captions, coordinates and tokens from an event', () => {
    createSentryMonitoring('https://key@localhost/1');
    const exception = { values: [{ type: 'SqliteError', value: 'caption "Crack" at 33.756' }] };
    const event = { type: undefined, exception, request: { url: '/l/token' }, extra: { lat: 33.756 } };

    const sentEvent = jest.mocked(Sentry.init).mock.lastCall?.[0].beforeSend?.(event, {});

    expect(sentEvent).toEqual({ exception: { values: [{ type: 'SqliteError' }] } });
  });
});

describe('store', () => {
  const purchase = {
    productId: 'pro_monthly',
    purchaseToken: 'token-1',
    isAcknowledgedAndroid: false,
  } as Iap.PurchaseAndroid;

  /** Makes `requestPurchase` emit `purchase`, or an error with `errorCode`. */
  function mockPurchaseResult(errorCode?: string): void {
    const updateListener = jest.mocked(Iap.purchaseUpdatedListener).mockReturnValue({ remove: jest.fn() });
    const errorListener = jest.mocked(Iap.purchaseErrorListener).mockReturnValue({ remove: jest.fn() });
    jest.mocked(Iap.fetchProducts).mockResolvedValue([
      {
        id: 'pro_monthly',
        displayPrice: '19,99 €',
        subscriptionOffers: [{ offerTokenAndroid: 'offer-1' }],
      } as Iap.ProductSubscriptionAndroid,
    ]);
    jest.mocked(Iap.requestPurchase).mockImplementation(() => {
      if (errorCode)
        errorListener.mock.lastCall?.[0](Object.assign(new Error(errorCode), { code: errorCode as Iap.ErrorCode }));
      else updateListener.mock.lastCall?.[0](purchase);
      return Promise.resolve(null);
    });
  }

  test("lists the store's own prices", async () => {
    mockPurchaseResult();

    expect(await nativeStoreClient.listOffers()).toEqual([{ productId: 'pro_monthly', displayPrice: '19,99 €' }]);
  });

  test('binds a purchase to the workspace', async () => {
    mockPurchaseResult();

    await nativeStoreClient.requestPurchase('pro_monthly', 'workspace-1');

    expect(jest.mocked(Iap.requestPurchase).mock.lastCall?.[0].request).toMatchObject({
      apple: { appAccountToken: 'workspace-1' },
      google: { obfuscatedAccountId: 'workspace-1', subscriptionOffers: [{ offerToken: 'offer-1' }] },
    });
  });

  test('returns a purchase unfinished', async () => {
    mockPurchaseResult();

    const transaction = await nativeStoreClient.requestPurchase('pro_monthly', 'workspace-1');

    expect(transaction?.purchaseToken).toBe('token-1');
    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['already-owned', 'purchase_in_use'],
    ['service-error', 'purchases_unavailable'],
  ])('maps %s to %s', async (storeCode, code) => {
    mockPurchaseResult(storeCode);

    await expect(nativeStoreClient.requestPurchase('pro_monthly', 'workspace-1')).rejects.toMatchObject({ code });
  });

  test('a repeated purchase receives the transaction that iOS has already emitted', async () => {
    mockPurchaseResult();

    await nativeStoreClient.requestPurchase('pro_monthly', 'workspace-1');

    expect(Iap.purchaseUpdatedListener).toHaveBeenCalledWith(expect.any(Function), { dedupeTransactionIOS: false });
  });

  test('a deferred payment has no transaction', async () => {
    mockPurchaseResult('deferred-payment');

    expect(await nativeStoreClient.requestPurchase('pro_monthly', 'workspace-1')).toBeNull();
  });

  test('lists only unfinished transactions', async () => {
    jest.mocked(Iap.getPendingTransactionsIOS).mockResolvedValue([{ purchaseToken: 'token-1' } as Iap.PurchaseIOS]);
    jest.mocked(Iap.getAvailablePurchases).mockResolvedValue([purchase, { ...purchase, isAcknowledgedAndroid: true }]);

    expect(await nativeStoreClient.listUnfinishedTransactions()).toMatchObject([{ purchaseToken: 'token-1' }]);
  });
});
