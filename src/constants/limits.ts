/** The server enforces these limits; forms repeat them for instant feedback. */
export const NAME_MAX_LENGTH = 100;
export const BIO_MAX_LENGTH = 500;
export const MAX_GROUP_SIZE = 4;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const CODE_LENGTH = 6;
export const RESEND_WAIT_SECONDS = 30;
export const DAILY_REGENERATION_LIMIT = 3;
