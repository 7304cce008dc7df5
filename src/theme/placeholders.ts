import { StyleSheet } from 'react-native';
import placeholder0 from '../../assets/images/set-placeholder-0.png';
import placeholder1 from '../../assets/images/set-placeholder-1.png';
import placeholder10 from '../../assets/images/set-placeholder-10.png';
import placeholder11 from '../../assets/images/set-placeholder-11.png';
import placeholder2 from '../../assets/images/set-placeholder-2.png';
import placeholder3 from '../../assets/images/set-placeholder-3.png';
import placeholder4 from '../../assets/images/set-placeholder-4.png';
import placeholder5 from '../../assets/images/set-placeholder-5.png';
import placeholder6 from '../../assets/images/set-placeholder-6.png';
import placeholder7 from '../../assets/images/set-placeholder-7.png';
import placeholder8 from '../../assets/images/set-placeholder-8.png';
import placeholder9 from '../../assets/images/set-placeholder-9.png';
import { hashText } from '../domain/text';

function createPlaceholder(image: typeof placeholder0, hue: number, saturation: number) {
  const styles = StyleSheet.create({ tint: { backgroundColor: `hsla(${hue}, ${saturation}%, 55%, 0.16)` } });
  return { image, hue, saturation, tintStyle: styles.tint };
}

const PLACEHOLDERS = [
  createPlaceholder(placeholder0, 36, 88),
  createPlaceholder(placeholder1, 212, 72),
  createPlaceholder(placeholder2, 146, 46),
  createPlaceholder(placeholder3, 356, 68),
  createPlaceholder(placeholder4, 264, 56),
  createPlaceholder(placeholder5, 186, 58),
  createPlaceholder(placeholder6, 20, 80),
  createPlaceholder(placeholder7, 228, 30),
  createPlaceholder(placeholder8, 92, 46),
  createPlaceholder(placeholder9, 326, 58),
  createPlaceholder(placeholder10, 48, 84),
  createPlaceholder(placeholder11, 200, 70),
] as const;

export type Placeholder = (typeof PLACEHOLDERS)[number];

/** `seed` is a set number, a figure number or a name. The same seed always gives the same placeholder. */
export function selectPlaceholder(seed: string): Placeholder {
  return PLACEHOLDERS[hashText(seed) % PLACEHOLDERS.length] ?? PLACEHOLDERS[0];
}
