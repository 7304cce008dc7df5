import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { BuildStateBadge } from '../../components/items/BuildStateBadge';
import { ItemImage } from '../../components/items/ItemImage';
import { PictureFrame, PictureText, PictureTitle } from '../../components/sharing/PictureFrame';
import { ShareBody } from '../../components/sharing/ShareBody';
import type { OwnedSet } from '../../domain/item';
import { useSetDetails } from '../../hooks/useItemDetails';
import { useThemeName } from '../../hooks/useThemeName';
import { describeSet } from '../../i18n/descriptions';
import type { ScreenProps } from '../../navigation/types';
import { createShareText } from '../../services/reports/shareText';
import { radius } from '../../theme/tokens';

function SetShareBody({ ownedSet }: { ownedSet: OwnedSet }) {
  const { name, setNum, imageUrl, buildState } = ownedSet;
  const { t } = useTranslation();
  const details = describeSet(t, { ...ownedSet, themeName: useThemeName(ownedSet.themeId) });
  return (
    <ShareBody
      createText={(context) =>
        createShareText(context, [name, details, t(`common.buildState.${buildState}`)])
      }
      renderPage={() => (
        <PictureFrame>
          <ItemImage seed={setNum} imageUrl={imageUrl} isLarge style={styles.picture} />
          <Column gap="sm" align="flex-start">
            <PictureTitle text={name} />
            <PictureText variant="label" color="textMuted">
              {details}
            </PictureText>
            <BuildStateBadge buildState={buildState} />
          </Column>
        </PictureFrame>
      )}
    />
  );
}

export function ShareSetScreen({ route }: ScreenProps<'ShareSet'>) {
  const { t } = useTranslation();
  const setQuery = useSetDetails(route.params.id);
  return (
    <Screen>
      <ScreenHeader title={t('reports.share.setTitle')} />
      <QueryView query={setQuery}>
        {(details) => details && <SetShareBody ownedSet={details.ownedSet} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { height: 260, borderRadius: radius.card } });
