import { useTranslation } from 'react-i18next';
import { formatSetNumber } from '../../domain/setNumber';
import { Banner } from '../Banner';

export type LookupFailure = { kind: 'boxCode' | 'other' } | { kind: 'unlisted'; setNum: string };

interface LookupNoticeProps {
  failure: LookupFailure;
  onAddCustomSet?: (setNum: string) => void;
}

export function LookupNotice({ failure, onAddCustomSet }: LookupNoticeProps) {
  const { t } = useTranslation();
  if (failure.kind !== 'unlisted') {
    return (
      <Banner
        icon="barcode"
        color="info"
        title={t(`add.notice.${failure.kind}Title`)}
        message={t(`add.notice.${failure.kind}Message`)}
      />
    );
  }
  return (
    <Banner
      icon="question-circle"
      color="info"
      title={t('add.notice.unlistedTitle', { number: formatSetNumber(failure.setNum) })}
      message={t('add.notice.unlistedMessage')}
      actionLabel={t('add.byHand')}
      onPress={onAddCustomSet && (() => onAddCustomSet(failure.setNum))}
    />
  );
}
