export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5_000;
export const MAX_AMOUNT_CENTS = 999_999_999;
export const MAX_PIECE_COUNT = 999_999;
