import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { BuildStateBadge } from '../../components/items/BuildStateBadge';
import { ItemImage } from '../../components/items/ItemImage';
import { getItemImageProps } from '../../components/items/itemPresentation';
import type { ItemSummary } from '../../domain/itemList';
import { useCollections } from '../../hooks/useCollections';
import { useLocationPath } from '../../hooks/useLocations';
import { describeSet, joinDetails } from '../../i18n/descriptions';
import { radius } from '../../theme/tokens';

const SHUFFLE_SCALE = 0.8;
const SHUFFLE_ANGLE_DEGREES = 7;

function SetDescription({ item }: { item: ItemSummary }) {
  const { t } = useTranslation();
  const locationPath = useLocationPath(item.locationId);
  const { data: collections = [] } = useCollections();
  return (
    <>
      <AppText variant="heading" isCentered numberOfLines={3}>
        {item.name}
      </AppText>
      <Row wraps justify="center">
        <AppText variant="label" color="textMuted">
          {describeSet(t, { setNum: item.number ?? '', numParts: item.numParts })}
        </AppText>
        {item.buildState && <BuildStateBadge buildState={item.buildState} />}
      </Row>
      <AppText variant="bodyStrong" color="accentText" isCentered numberOfLines={3}>
        <Icon name="map-marker-alt" size={14} color="accentText" />
        {`\u00a0\u00a0${joinDetails([locationPath, collections.length > 1 && item.collectionName])}`}
      </AppText>
    </>
  );
}

interface RandomSetCardProps {
  /** Undefined during the shuffle animation. */
  item: ItemSummary | undefined;
  /** Selects the placeholder and the angle of the shuffle animation's frame. */
  frameIndex: number;
}

export function RandomSetCard({ item, frameIndex }: RandomSetCardProps) {
  const { t } = useTranslation();
  const scale = item ? 1 : SHUFFLE_SCALE;
  const angle = item ? 0 : SHUFFLE_ANGLE_DEGREES * (-1) ** frameIndex;
  const pictureTransform = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(scale) }, { rotate: withTiming(`${angle}deg`, { duration: 100 }) }],
  }));
  const imageProps = item ? getItemImageProps(item) : { seed: String(frameIndex), imageUrl: null };
  return (
    <HeroCard>
      <Column align="center">
        <Animated.View style={pictureTransform}>
          <ItemImage {...imageProps} style={styles.picture} />
        </Animated.View>
        <Column aria-live="polite" gap="sm" align="center" justify="center" style={styles.description}>
          {item ? (
            <SetDescription item={item} />
          ) : (
            <AppText variant="heading" color="textMuted">
              {t('explore.queue.selecting')}
            </AppText>
          )}
        </Column>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  picture: { width: 190, height: 160, borderRadius: radius.card },
  // Holds a name of two lines, so that the sheet keeps its height between selections.
  description: { minHeight: 108, alignSelf: 'stretch' },
});
