import '@shopify/react-native-skia/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { NativeModules, Platform } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

// React's development build captures a stack for every element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
// The preset's mock would record every call from React's scheduler.
performance.now = () => Date.now();

type Bridge = Record<string, (...args: unknown[]) => void>;

const SET_UP_METHODS = ['initialize', 'setUpWithSchema', 'setUpWithMigrations'];
const OTHER_METHODS = [
  'find',
  'query',
  'queryIds',
  'unsafeQueryRaw',
  'count',
  'batch',
  'unsafeResetDatabase',
  'getLocal',
];

/** Calls WatermelonDB's own Node.js bridge, which runs the same SQL on real SQLite. */
function callSqliteBridge(method: string, args: unknown[]): Promise<unknown> {
  const bridge = jest.requireActual<{ default: Bridge }>(
    '@nozbe/watermelondb/adapters/sqlite/sqlite-node/DatabaseBridge',
  ).default;
  const hasAndroidOnlyArgument = Platform.OS === 'android' && SET_UP_METHODS.includes(method);
  return new Promise((resolve, reject) => {
    bridge[method]?.(
      ...(hasAndroidOnlyArgument ? args.slice(0, -1) : args),
      resolve,
      (_code: string, _message: string, error: Error) => reject(error),
    );
  });
}

NativeModules.WMDatabaseBridge = Object.fromEntries(
  [...SET_UP_METHODS, ...OTHER_METHODS].map((method) => [
    method,
    (...args: unknown[]) => callSqliteBridge(method, args),
  ]),
);
