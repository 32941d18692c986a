/** Room for about 200 more photos. Below it the camera warns, and previews are no longer prefetched. */
export const LOW_STORAGE_BYTES = 500e6;
