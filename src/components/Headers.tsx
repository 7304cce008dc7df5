import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton, TextButton } from './Button';
import { Icon } from './Icon';
import { COLUMN_STYLE } from './Screen';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

/** A title shares its row with buttons, and would break inside a word at a larger scale. */
const MAX_TITLE_SCALE = 1.1;

interface ScreenHeaderProps {
  title?: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, isModal, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={isModal ? 'times' : 'chevron-left'}
        accessibilityLabel={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <Column fills>
        {!!title && (
          <AppText
            role="heading"
            variant="section"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            isCentered
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
      </Column>
      <Row justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** Makes the title a button with a chevron. */
  titleAction?: { accessibilityLabel: string; onPress: () => void };
  actions?: ReactNode;
  /** Aligns the header with a single-column body on a tablet. */
  isSingleColumn?: boolean;
}

export function TabHeader({ title, subtitle, titleAction, actions, isSingleColumn }: TabHeaderProps) {
  const isNarrow = useIsNarrowScreen();
  const titles = (
    <>
      <Row>
        <AppText
          role="heading"
          variant={isNarrow ? 'heading' : 'title'}
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          numberOfLines={2}
          style={isNarrow && styles.narrowTitle}
        >
          {title}
        </AppText>
        {titleAction && <Icon name="chevron-down" size={13} color="textMuted" />}
      </Row>
      <AppText variant="label" color="textMuted">
        {subtitle}
      </AppText>
    </>
  );
  return (
    <Row style={[styles.header, isSingleColumn && COLUMN_STYLE]}>
      {titleAction ? (
        <Touchable {...titleAction} accessibilityHint={subtitle} style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {actions}
    </Row>
  );
}

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function SectionHeader({ title, action, trailing }: SectionHeaderProps) {
  return (
    <Row justify="space-between" style={styles.section}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {trailing}
      {action && (
        <View style={styles.sectionAction}>
          <TextButton {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  actions: { minWidth: MIN_TOUCH_SIZE },
  narrowTitle: { fontSize: 19 },
  titles: { flex: 1, gap: 2 },
  section: { minHeight: 24, marginTop: spacing.xs },
  // The touch target overlaps the gaps around the header, so that the header keeps its height.
  sectionAction: { marginVertical: -10, maxWidth: '50%' },
});
