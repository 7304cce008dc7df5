import { useState, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { selectPlaceholder } from '../../theme/placeholders';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ScreenHeader } from '../Headers';
import { BottomBar, CONTENT_STYLE, Screen } from '../Screen';
import { Column, Row } from '../Stack';
import { ItemImage } from '../items/ItemImage';
import { NameHeading } from './NameHeading';

const HEADER_HEIGHT = 60;
const MIN_PICTURE_HEIGHT = 210;
const MAX_PICTURE_HEIGHT = 360;
const PLACEHOLDER_OVERLAP = 48;

interface DetailLayoutProps {
  image: Pick<ComponentProps<typeof ItemImage>, 'kind' | 'seed' | 'imageUrl' | 'photoPath'>;
  name: string;
  description: string;
  badges?: ReactNode;
  headerActions?: ReactNode;
  /** The buttons of a BottomBar. */
  footer?: ReactNode;
}

/** A hero picture and a title above the children. The header floats, and turns opaque past the picture. */
export function DetailLayout(props: PropsWithChildren<DetailLayoutProps>) {
  const { image, name, description, badges, headerActions, footer, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isPastPicture, setIsPastPicture] = useState(false);
  const hasPicture = !!(image.imageUrl ?? image.photoPath);
  const { width, height } = useWindowDimensions();
  const pictureHeight = Math.max(MIN_PICTURE_HEIGHT, Math.min(MAX_PICTURE_HEIGHT, width / 2, height / 3));
  // A placeholder has no panel, so it can extend between the header's buttons.
  const overlap = hasPicture ? 0 : PLACEHOLDER_OVERLAP;
  const heroStyle = {
    paddingTop: insets.top + HEADER_HEIGHT,
    ...selectPlaceholder(image.seed).tintStyle,
  };
  return (
    <Screen isEdgeToEdge>
      <View style={[styles.header, { paddingTop: insets.top }, isPastPicture && styles.opaqueHeader]}>
        <ScreenHeader title={isPastPicture ? name : undefined} actions={headerActions} />
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsPastPicture(nativeEvent.contentOffset.y > pictureHeight)}
        contentContainerStyle={{ paddingBottom: (footer ? 0 : insets.bottom) + spacing.xl }}
      >
        <View style={heroStyle}>
          <View style={CONTENT_STYLE}>
            <ItemImage
              {...image}
              isLarge
              isUntinted
              style={[styles.picture, { height: pictureHeight + overlap, marginTop: -overlap }]}
            />
          </View>
        </View>
        <Column style={styles.content}>
          <Column gap="xs">
            <AppText variant="label" color="textMuted">
              {description}
            </AppText>
            <NameHeading name={name} />
          </Column>
          {badges && (
            <Row wraps style={styles.badges}>
              {badges}
            </Row>
          )}
          {children}
        </Column>
      </ScrollView>
      {footer && (
        <BottomBar>
          <Row wraps align="stretch">
            {footer}
          </Row>
        </BottomBar>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  opaqueHeader: { backgroundColor: colors.background, borderBottomWidth: 1, borderColor: colors.border },
  picture: { marginBottom: spacing.lg, borderRadius: radius.hero },
  content: { ...CONTENT_STYLE, paddingTop: spacing.lg },
  badges: { gap: 6, marginTop: -spacing.xs },
}));
