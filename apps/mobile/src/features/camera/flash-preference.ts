import { z } from 'zod';
import { FLASH_MODES } from '../../services/camera';
import { definePreference } from '../../sync/preferences';

export const FLASH_PREFERENCE = definePreference('camera-flash', z.enum(FLASH_MODES), 'off');
