export const wishlist = {};
