export { SyncStatusScreen as default } from '../../features/sync-status/sync-status-screen';
