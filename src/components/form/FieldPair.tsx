import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../Stack';

const MIN_FIELD_WIDTH = 150;

/** Puts short fields side by side, or one below the other when the screen is too narrow for them. */
export function FieldPair({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row wraps gap="md" align="flex-start">
      {Children.map(children, (field) => (
        <View style={fieldStyle}>{field}</View>
      ))}
    </Row>
  );
}
