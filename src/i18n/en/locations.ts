export const locations = {
  unknownLabel: 'This label’s location was deleted, or belongs to another phone.',
};
