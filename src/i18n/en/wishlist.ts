export const wishlist = {
  added: 'Added to the wishlist',
  alreadyAdded: 'Already on this wishlist',
  retirement: {
    retiringSoon: 'Retiring soon · {{month}}',
    available: 'Expected until {{month}}',
    retired: 'Retired',
  },
};
