import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSharePicture, useShareText, type TextFactory } from '../../hooks/useSharing';
import { AppText } from '../AppText';
import { Button, IconButton } from '../Button';
import { BottomBar, ScrollBody } from '../Screen';
import { Row } from '../Stack';
import { PicturePreview } from './PicturePreview';

interface PagerProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

function Pager({ pageIndex, pageCount, onChange }: PagerProps) {
  const { t } = useTranslation();
  return (
    <Row justify="center" gap="lg">
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('sharing.previousPage')}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <AppText variant="bodyStrong" accessibilityLiveRegion="polite">
        {t('sharing.page', { pageNumber: pageIndex + 1, pageCount })}
      </AppText>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={t('sharing.nextPage')}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </Row>
  );
}

function TextActions({ createText }: { createText: TextFactory }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { shareText, copyText } = useShareText(createText);
  return (
    <Row wraps align="stretch">
      <Button
        fills
        variant="secondary"
        icon={isNarrow ? undefined : 'comment-alt'}
        label={t('sharing.shareText')}
        isBusy={shareText.isPending}
        onPress={() => shareText.run()}
      />
      <Button
        fills
        variant="secondary"
        icon={isNarrow ? undefined : 'copy'}
        label={t('sharing.copyText')}
        onPress={() => copyText.run()}
      />
    </Row>
  );
}

interface ShareBodyProps {
  pageCount?: number;
  /** Returns the PictureFrame of one page. Only the visible page is mounted. */
  renderPage: (pageIndex: number) => ReactNode;
  createText: TextFactory;
}

/** The body of a share screen: `children`, a preview, and the actions for a picture and for text. */
export function ShareBody({
  pageCount = 1,
  renderPage,
  createText,
  children,
}: PropsWithChildren<ShareBodyProps>) {
  const { t } = useTranslation();
  const { pictureRef, sharePicture } = useSharePicture();
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);
  const pageIndex = Math.min(selectedPageIndex, pageCount - 1);
  const hasPages = pageCount > 1;

  return (
    <>
      <ScrollBody>
        {children}
        {hasPages && <Pager pageIndex={pageIndex} pageCount={pageCount} onChange={setSelectedPageIndex} />}
        <PicturePreview pictureRef={pictureRef}>{renderPage(pageIndex)}</PicturePreview>
      </ScrollBody>
      <BottomBar>
        <Button
          icon="share-alt"
          label={
            hasPages
              ? t('sharing.sharePage', { pageNumber: pageIndex + 1, pageCount })
              : t('sharing.sharePicture')
          }
          isBusy={sharePicture.isPending}
          // The system's share sheet takes one file, so each share advances to the next page.
          onPress={() => sharePicture.run(undefined, () => setSelectedPageIndex(pageIndex + 1))}
        />
        <TextActions createText={createText} />
      </BottomBar>
    </>
  );
}
