/** Ten people who weigh in three times a day for ten years produce 109,500 rows in 13 MB. */
export const MAX_FILE_SIZE_MB = 20;
export const MAX_ARCHIVE_SIZE_MB = 200;
export const MAX_ROW_COUNT = 250_000;
export const MAX_COLUMN_COUNT = 300;
export const MAX_LINE_LENGTH = 10_000;
export const MAX_PERSON_COUNT = 50;
/** The number of skipped rows, or omitted values, that are listed for each reason. */
export const MAX_LISTED_PROBLEM_COUNT = 50;

export const BYTES_PER_MB = 1024 * 1024;
