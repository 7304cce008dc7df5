import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { BottomBar, ScrollBody } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import type { ImportRefusal } from '../../domain/import/importFile';
import { describeRefusal } from '../../services/import/importMessages';

function Introduction() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
      <Column gap="sm" align="center">
        <Illustration name="stack" size={Math.min(190, height * 0.2)} />
        <AppText role="heading" variant="title" isCentered>
          {t('importExport.import.start.title')}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('importExport.import.start.message')}
        </AppText>
      </Column>
      <RowGroup>
        <ListRow
          icon="table"
          iconColor="success"
          title={t('importExport.import.start.spreadsheet')}
          subtitle={t('importExport.import.start.spreadsheetHint')}
        />
        <ListRow
          icon="globe"
          iconColor="info"
          title={t('importExport.import.start.sites')}
          subtitle={t('importExport.import.start.sitesHint')}
        />
        <ListRow
          icon="heart"
          iconColor="danger"
          title={t('importExport.export.wantList.title')}
          subtitle={t('importExport.import.start.wantListHint')}
        />
      </RowGroup>
    </Column>
  );
}

interface ImportStartProps {
  refusal: (ImportRefusal & { fileName: string }) | null;
  isPicking: boolean;
  onPickFile: () => void;
}

/** Prompts for a file. It shows the reason of `refusal` instead of the introduction when that is not null. */
export function ImportStart({ refusal, isPicking, onPickFile }: ImportStartProps) {
  const { t } = useTranslation();
  const idleLabel = t(refusal ? 'importExport.import.chooseAnotherFile' : 'importExport.import.chooseFile');
  return (
    <>
      <ScrollBody>
        {refusal ? (
          <EmptyState
            icon="exclamation-triangle"
            iconColor="danger"
            title={t('importExport.import.refusedTitle')}
            message={describeRefusal(t, refusal)}
          >
            <Row justify="center">
              <Badge icon="file" label={refusal.fileName} />
            </Row>
          </EmptyState>
        ) : (
          <Introduction />
        )}
      </ScrollBody>
      <BottomBar>
        <Button
          icon="folder-open"
          label={isPicking ? t('importExport.import.reading') : idleLabel}
          isBusy={isPicking}
          onPress={onPickFile}
        />
      </BottomBar>
    </>
  );
}
