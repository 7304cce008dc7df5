import { useTranslation } from 'react-i18next';
import { formatSetNumber } from '../../domain/setNumber';
import { Banner } from '../Banner';

export type LookupProblem = { kind: 'boxCode' | 'other' } | { kind: 'unlisted'; setNum: string };

interface LookupNoticeProps {
  problem: LookupProblem;
  onAddByHand?: (setNum: string) => void;
}

export function LookupNotice({ problem, onAddByHand }: LookupNoticeProps) {
  const { t } = useTranslation();
  if (problem.kind !== 'unlisted') {
    return (
      <Banner
        icon="barcode"
        color="info"
        title={t(`add.notice.${problem.kind}Title`)}
        message={t(`add.notice.${problem.kind}Message`)}
      />
    );
  }
  return (
    <Banner
      icon="question-circle"
      color="info"
      title={t('add.notice.unlistedTitle', { number: formatSetNumber(problem.setNum) })}
      message={t('add.notice.unlistedMessage')}
      actionLabel={t('add.byHand')}
      onPress={onAddByHand && (() => onAddByHand(problem.setNum))}
    />
  );
}
