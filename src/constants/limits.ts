/** The server enforces these limits; the app repeats them for instant feedback. */
export const CODE_LENGTH = 6;
export const RESEND_WAIT_SECONDS = 30;

export const NAME_MAX_LENGTH = 100;
export const BIO_MAX_LENGTH = 500;
export const DOMAIN_MAX_LENGTH = 253;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

export const COURSE_NAME_MAX_LENGTH = 100;
export const COURSE_ADDRESS_MAX_LENGTH = 200;
export const FORMAT_NOTE_MAX_LENGTH = 100;
export const ROUND_NOTES_MAX_LENGTH = 1000;
export const MAX_WEEK_COUNT = 52;
export const MAX_GROUP_SIZE = 4;
export const DAILY_REGENERATION_LIMIT = 3;

export const REFERRAL_DESCRIPTION_MAX_LENGTH = 200;
export const REFERRAL_NOTE_MAX_LENGTH = 500;
export const MAX_REFERRAL_VALUE_USD = 100_000_000;
