import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { DuplicateBanner } from '../../components/items/DuplicateBanner';
import { useOpenItem } from '../../components/items/useOpenItem';
import { SetMatchCard } from '../../components/scanner/SetMatchCard';
import type { SetMatch } from '../../domain/scanResult';
import { useItems } from '../../hooks/useItems';

interface DuplicateResultProps {
  match: SetMatch;
  isWish?: boolean;
  onAdd: () => void;
}

export function DuplicateResult({ match, isWish, onAdd }: DuplicateResultProps) {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const { data: [newestCopy] = [] } = useItems({ kind: 'set', number: match.setNum }, 'dateAdded', 1);
  return (
    <>
      <DuplicateBanner setNum={match.setNum} />
      <SetMatchCard match={match}>
        <Row wraps>
          {newestCopy && (
            <Button
              fills
              variant="secondary"
              label={t('add.duplicate.showMine')}
              onPress={() => openItem(newestCopy)}
            />
          )}
          <Button fills label={t(isWish ? 'add.wishTitle' : 'add.duplicate.addAnother')} onPress={onAdd} />
        </Row>
      </SetMatchCard>
    </>
  );
}
