import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space along the parent's main axis. */
  fills?: boolean;
}

export function Column({ gap = 'md', align, justify, fills, style, ...props }: StackProps) {
  const layout = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fills && { flex: 1 }, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wraps && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}
