const MEBIBYTE = 1024 * 1024;

export const MAX_WORKSPACE_NAME_LENGTH = 60;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
/** Names and titles of projects, phases, issues, measurements, reports and links; location labels. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_CAPTION_LENGTH = 1000;
/** Descriptions, comments and report summaries. */
export const MAX_DESCRIPTION_LENGTH = 10_000;
export const MAX_COMPANY_DETAILS_LENGTH = 400;

export const MAX_SHAPE_COUNT = 500;
/** With MAX_SHAPE_COUNT, this keeps a markup below the 2 MB that Android's SQLite can read in one row. */
export const MAX_SHAPE_POINT_COUNT = 200;
export const MAX_SHAPE_TEXT_LENGTH = 200;
export const MAX_MEASUREMENT_POINT_COUNT = 2000;
export const MAX_ISSUE_NUMBER = 1_000_000;
/** Ids in one report filter, report manifest list or link. */
export const MAX_ID_LIST_LENGTH = 20_000;

export const MAX_PHOTO_BYTES = 50 * MEBIBYTE;
export const MAX_PHOTO_PIXEL_COUNT = 100_000_000;
export const MAX_REPORT_BYTES = 100 * MEBIBYTE;
export const MAX_REPORT_PHOTO_COUNT = 300;

export const MIN_TILE_RADIUS_M = 100;
export const DEFAULT_TILE_RADIUS_M = 400;
export const MAX_TILE_RADIUS_M = 20_000;
export const MAX_TILE_COUNT = 5000;

export const MAX_MUTATIONS_PER_PUSH = 500;
export const MAX_PUSH_BYTES = 16 * MEBIBYTE;
export const MAX_ROWS_PER_PULL = 2000;
/** Every JSON request body except that of `POST /sync`. */
export const MAX_BODY_BYTES = MEBIBYTE;
export const MAX_SOCKET_MESSAGE_BYTES = 4096;
