import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { BottomBar, Screen, ScrollBody } from '../../components/Screen';
import { PictureFrame } from '../../components/sharing/PictureFrame';
import { PicturePreview } from '../../components/sharing/PicturePreview';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import type { ItemFilter } from '../../domain/itemList';
import type { YearSummary } from '../../domain/stats';
import { useAppContext } from '../../hooks/useAppContext';
import { useSharePicture } from '../../hooks/useSharing';
import { useActiveYears, useYearSummary } from '../../hooks/useStats';
import type { ScreenProps } from '../../navigation/types';
import { YearSummaryContent } from './YearSummaryContent';

interface YearPickerSheetProps {
  filter: ItemFilter;
  selectedYear: number;
  onSelect: (year: number) => void;
}

/** Reads the years itself, because it can open before they are loaded. */
function YearPickerSheet({ filter, selectedYear, onSelect }: YearPickerSheetProps) {
  const { t } = useTranslation();
  const { data: years = [selectedYear] } = useActiveYears(filter);
  const options = years.map((year) => ({
    title: String(year),
    isSelected: year === selectedYear,
    onPress: () => onSelect(year),
  }));
  return <OptionSheet title={t('stats.year.choose')} options={options} />;
}

export function YearSummaryScreen({ navigation, route: { params: filter } }: ScreenProps<'YearSummary'>) {
  const { t } = useTranslation();
  const { getCurrentTime } = useAppContext();
  const openSheet = useOpenSheet();
  const { pictureRef, sharePicture } = useSharePicture();
  const [year, setYear] = useState(() => getCurrentTime().getFullYear());
  const { data: years = [] } = useActiveYears(filter);
  const summaryQuery = useYearSummary(filter, year);

  const promptYear = () =>
    openSheet(<YearPickerSheet filter={filter} selectedYear={year} onSelect={setYear} />);

  function renderSummary(summary: YearSummary) {
    if (summary.addedSetCount + summary.builtSetCount === 0) {
      return (
        <ScrollBody>
          <EmptyState
            illustration="stack"
            title={t('stats.year.emptyTitle', { year })}
            message={t('stats.year.emptyMessage')}
          >
            {years.length > 1 && <Button label={t('stats.year.choose')} onPress={promptYear} />}
            <Button
              variant="secondary"
              icon="plus"
              label={t('collection.addSet')}
              onPress={() => navigation.navigate('Add', filter)}
            />
          </EmptyState>
        </ScrollBody>
      );
    }
    return (
      <>
        <ScrollBody style={{ justifyContent: 'center' }}>
          <PicturePreview pictureRef={pictureRef}>
            <PictureFrame>
              <YearSummaryContent year={year} summary={summary} />
            </PictureFrame>
          </PicturePreview>
        </ScrollBody>
        <BottomBar>
          <Button
            icon="share-alt"
            label={t('stats.year.share')}
            isBusy={sharePicture.isPending}
            onPress={sharePicture.run}
          />
        </BottomBar>
      </>
    );
  }

  return (
    <Screen hasPattern>
      <ScreenHeader
        actions={<Chip label={String(year)} trailingIcon="chevron-down" isSelected onPress={promptYear} />}
      />
      <QueryView query={summaryQuery}>{renderSummary}</QueryView>
    </Screen>
  );
}
