import type { Tone } from '@site-inspection/design/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useStore } from 'zustand';
import type { IconComponent } from '../../ui/icon';
import { useWorkspace } from '../workspaces/workspace-context';

interface UploadBadge {
  label: string;
  icon: IconComponent;
  tone: Tone;
}

const PENDING_BADGE: UploadBadge = { label: 'Waiting to upload', icon: Clock, tone: 'accent' };
const FAILED_BADGE: UploadBadge = { label: 'Upload failed', icon: CircleAlert, tone: 'danger' };
const BADGES = { pending: PENDING_BADGE, uploading: PENDING_BADGE, failed: FAILED_BADGE, done: null };

/** Returns null unless this phone still has to upload the photo. */
export function useUploadBadge(photoId: string): UploadBadge | null {
  return useStore(useWorkspace().client.store, ({ uploads }) => BADGES[uploads.get(photoId)?.upload_state ?? 'done']);
}
