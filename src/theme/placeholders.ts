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

const PLACEHOLDERS = [
  { image: placeholder0, hue: 36, saturation: 88 },
  { image: placeholder1, hue: 212, saturation: 72 },
  { image: placeholder2, hue: 146, saturation: 46 },
  { image: placeholder3, hue: 356, saturation: 68 },
  { image: placeholder4, hue: 264, saturation: 56 },
  { image: placeholder5, hue: 186, saturation: 58 },
  { image: placeholder6, hue: 20, saturation: 80 },
  { image: placeholder7, hue: 228, saturation: 30 },
  { image: placeholder8, hue: 92, saturation: 46 },
  { image: placeholder9, hue: 326, saturation: 58 },
  { image: placeholder10, hue: 48, saturation: 84 },
  { image: placeholder11, hue: 200, saturation: 70 },
] as const;

export type Placeholder = (typeof PLACEHOLDERS)[number];

/** `seed` is a set number, a figure number or a name. The same seed always gives the same placeholder. */
export function selectPlaceholder(seed: string): Placeholder {
  return PLACEHOLDERS[hashText(seed) % PLACEHOLDERS.length] ?? PLACEHOLDERS[0];
}

export function getPlaceholderBackground({ hue, saturation }: Placeholder): string {
  return `hsla(${hue}, ${saturation}%, 55%, 0.16)`;
}
