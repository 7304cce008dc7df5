import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { QueryView } from '../../../components/QueryView';
import { Column } from '../../../components/Stack';
import { useLocationLabel } from '../../../hooks/useLocationLabels';
import type { LocationLabel } from '../../../services/labels/locationLabel';
import { ThemeContext, useTheme } from '../../../theme/ThemeContext';
import { getTheme } from '../../../theme/palettes';
import { spacing } from '../../../theme/tokens';

const QR_CODE_SIZE = 124;
const MIN_HEIGHT = 196;

function LabelContent({
  label: { name, parentPath, summary, contentLines, qrCode },
}: {
  label: LocationLabel;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Column fills gap="none">
        {parentPath !== '' && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {parentPath}
          </AppText>
        )}
        <AppText variant="heading" numberOfLines={2} style={{ marginBottom: spacing.xs }}>
          {name}
        </AppText>
        <AppText variant="captionStrong">{summary}</AppText>
        {contentLines.map((line, index) => (
          <AppText key={index} variant="caption" numberOfLines={1} style={{ marginTop: 2 }}>
            {line}
          </AppText>
        ))}
      </Column>
      <Column gap="none" justify="center" style={{ width: QR_CODE_SIZE }}>
        <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={qrCode.viewBox}>
          <Path d={qrCode.pathData} fill={colors.text} />
        </Svg>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('locations.labels.hint')}
        </AppText>
      </Column>
    </>
  );
}

/** Uses the light theme in both modes, as paper does. */
export function LabelPreview({ locationId }: { locationId: string }) {
  const { accentHex } = useTheme();
  const labelQuery = useLocationLabel(locationId);
  return (
    <ThemeContext value={getTheme(false, accentHex)}>
      <Card
        accessible={labelQuery.isSuccess}
        style={{ minHeight: MIN_HEIGHT, flexDirection: 'row', gap: 0, paddingRight: spacing.xs }}
      >
        <QueryView query={labelQuery}>{(label) => <LabelContent label={label} />}</QueryView>
      </Card>
    </ThemeContext>
  );
}
