// These limits mirror the server's, which is authoritative. Lengths are in characters.
export const MAX_NAME_LENGTH = 200;
/** A fact, an answer, an edited line or a revision instruction. */
export const MAX_STATEMENT_LENGTH = 1000;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_PASTED_TEXT_LENGTH = 50000;
export const MAX_LINK_COUNT = 10;
export const MAX_TARGET_COUNT = 10;
export const MAX_RESUME_BYTES = 5 * 1024 * 1024;
