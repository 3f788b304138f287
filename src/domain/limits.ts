export const MIN_SIZE_CM = 10;
export const MAX_SIZE_CM = 2000;
export const MIN_PIECE_COUNT = 1;
export const MAX_PIECE_COUNT = 99;
export const MAX_ORDER_ITEM_COUNT = 200;
export const MAX_NOTE_LENGTH = 2000;
