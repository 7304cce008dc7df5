import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { PhotoReference } from '../../domain/itemFormSchemas';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { SectionHeader } from '../Headers';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { TileGrid } from '../detail/TileGrid';
import { PhotoImage } from './PhotoImage';
import type { PhotoPrompt } from './usePhotoPrompt';

interface PhotoSectionProps {
  photos: readonly PhotoReference[];
  prompt: PhotoPrompt;
  /** What a press on a photo does, which selects its label and its badge. */
  pressAction: 'open' | 'remove';
  onPress: (photo: PhotoReference, index: number) => void;
}

export function PhotoSection({ photos, prompt, pressAction, onPress }: PhotoSectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { promptForPhotos, isPicking } = prompt;
  const addButton = (
    <Touchable
      accessibilityLabel={t('items.photos.add')}
      aria-busy={isPicking}
      disabled={isPicking}
      onPress={promptForPhotos}
      style={[styles.addButton, photos.length > 0 ? styles.square : styles.wide]}
    >
      {isPicking ? <ActivityIndicator color={colors.accent} /> : <Icon name="camera" color="accentText" />}
      <AppText variant={photos.length > 0 ? 'captionStrong' : 'bodyStrong'} color="accentText" isCentered>
        {t('items.photos.add')}
      </AppText>
    </Touchable>
  );
  return (
    <>
      <SectionHeader title={t('items.photos.title')} />
      {photos.length === 0 ? (
        addButton
      ) : (
        <TileGrid>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              accessibilityLabel={t(`items.photos.${pressAction}`, { number: index + 1 })}
              onPress={() => onPress(photo, index)}
              style={[styles.square, styles.photo]}
            >
              <PhotoImage uri={photo.uri} contentFit="cover" />
              {pressAction === 'remove' && (
                <View style={styles.removeBadge}>
                  <Icon name="times" size={12} color="onDangerFill" />
                </View>
              )}
            </Touchable>
          ))}
          {addButton}
        </TileGrid>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  square: { aspectRatio: 1 },
  wide: { minHeight: 64, flexDirection: 'row' },
  photo: { borderRadius: radius.input, overflow: 'hidden', backgroundColor: colors.surface },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.switchTrack,
  },
  removeBadge: {
    width: 24,
    height: 24,
    margin: spacing.xs,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop,
  },
}));
