import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { Illustration } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { RandomSetSheet } from './RandomSetSheet';

export function BuildQueueCard({ setCount }: { setCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isNarrow = useIsNarrowScreen();
  const status =
    setCount > 0 ? t('explore.queue.setCount', { count: setCount }) : t('explore.queue.emptyTitle');
  const openQueue = () => navigation.navigate('BuildQueue');

  return (
    <HeroCard gradient="blue">
      <Touchable
        accessibilityLabel={`${t('explore.queue.title')}, ${status}`}
        onPress={openQueue}
        style={StyleSheet.absoluteFill}
      />
      <Row style={styles.passThrough}>
        <Column fills align="flex-start" style={styles.passThrough}>
          <Column aria-hidden gap="none" style={styles.inert}>
            <AppText variant="label">{t('explore.queue.title')}</AppText>
            <Row>
              <AppText variant="heading">{status}</AppText>
              <Icon name="chevron-right" size={12} />
            </Row>
          </Column>
          {setCount > 0 ? (
            <Button
              icon="dice"
              label={t('explore.queue.selectRandom')}
              onPress={() => openSheet(<RandomSetSheet />)}
              style={styles.button}
            />
          ) : (
            <View style={styles.inert}>
              <AppText variant="label">{t('explore.queue.emptyMessage')}</AppText>
            </View>
          )}
        </Column>
        {!isNarrow && (
          <View style={[styles.inert, styles.illustration]}>
            <Illustration name="stack" size={124} />
          </View>
        )}
      </Row>
    </HeroCard>
  );
}

// The card's touch target is a sibling below its content, because a screen reader cannot reach a nested button.
const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none', maxWidth: '100%' },
  button: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
  illustration: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
