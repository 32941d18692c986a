import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { Platform } from 'react-native';
import type { DatabaseAdapterFactory } from '../database/local-database';

// On Android, JSI needs a manual native setup that current React Native no longer supports.
export const createSqliteAdapter: DatabaseAdapterFactory = (options) =>
  new SQLiteAdapter({ ...options, jsi: Platform.OS === 'ios' });
