/** Codes of the sample catalog, and two that it lacks. */
export const SAMPLE_CODES = {
  bonsaiTree: '5702016914719',
  bonsaiTreeUpc: '400000102818',
  millenniumFalcon: '2000000751924',
  rosesAndTulips: '2000000404608',
  series25: '2000000710457',
  twoMinifigs: '2000000990019',
  detectiveBox: '9000001 249S3 13960369 025303',
  unknownBarcode: '5702017000008',
  unknownBox: '6499999 249S3 13960369 025303',
} as const;

export const DETECTIVE_FIG_NUM = 'fig-900168';
