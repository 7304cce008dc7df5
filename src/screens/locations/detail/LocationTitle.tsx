import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { NameHeading } from '../../../components/detail/NameHeading';
import type { Location } from '../../../domain/location';
import { useFormatters } from '../../../hooks/useSettings';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { useOpenLocation } from '../useOpenLocation';

export function LocationTitle({
  location,
  ancestors,
}: {
  location: Location;
  ancestors: readonly Location[];
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openLocation = useOpenLocation();
  return (
    <Column gap="none">
      {ancestors.length > 0 && (
        <Row wraps gap="none" style={styles.breadcrumb}>
          {ancestors.map(({ id, name }) => (
            <Touchable
              key={id}
              role="link"
              accessibilityLabel={name}
              onPress={() => openLocation(id)}
              style={styles.ancestor}
            >
              <AppText variant="label" color="textMuted" numberOfLines={1}>
                {name}
              </AppText>
              <Icon name="chevron-right" size={9} color="textMuted" />
            </Touchable>
          ))}
        </Row>
      )}
      <View style={styles.name}>
        <NameHeading name={location.name} />
      </View>
      {location.lastCheckedAt !== null && (
        <Row gap="xs" style={styles.lastCheck}>
          <Icon name="check-circle" size={12} color="success" />
          <AppText variant="label" color="textMuted">
            {t('locations.audit.lastChecked', { date: formatDate(location.lastCheckedAt) })}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend over the name below, which ignores touches.
  breadcrumb: { marginTop: -spacing.md, marginBottom: -spacing.md },
  name: { pointerEvents: 'none' },
  ancestor: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: 6,
  },
  lastCheck: { marginTop: spacing.xs },
});
