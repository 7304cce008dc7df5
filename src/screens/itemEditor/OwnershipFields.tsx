import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { SwitchRow } from '../../components/ListRow';
import { AmountFields } from '../../components/form/AmountFields';
import { BuildStatePicker } from '../../components/form/BuildStatePicker';
import { DateRow } from '../../components/form/DateRow';
import { ConditionField } from '../../components/form/ItemFields';
import type { CalendarDate } from '../../domain/dates';
import { resolveBuiltDate, type OwnedBuildState } from '../../domain/item';
import type { SetFormValues } from '../../domain/itemFormSchemas';
import { useAppContext } from '../../hooks/useAppContext';
import { getToday } from '../../services/AppContext';

function useSetField<Name extends keyof SetFormValues>(name: Name) {
  return useController<SetFormValues, Name>({ name });
}

/** The fields that apply only to a set that the user owns. */
export function OwnershipFields({ initialBuiltAt }: { initialBuiltAt: CalendarDate | null }) {
  const { t } = useTranslation();
  const context = useAppContext();
  const buildState = useSetField('buildState').field;
  const { field: builtAt, fieldState: builtAtState } = useSetField('builtAt');
  const hasInstructions = useSetField('hasInstructions').field;
  const hasBox = useSetField('hasBox').field;
  const purchaseDate = useSetField('purchaseDate').field;

  function changeBuildState(nextBuildState: OwnedBuildState) {
    // A date that only this rule filled in is dropped again when the user picks another state.
    const chosenDate = builtAtState.isTouched ? builtAt.value : initialBuiltAt;
    buildState.onChange(nextBuildState);
    builtAt.onChange(resolveBuiltDate(nextBuildState, chosenDate, getToday(context)));
  }

  function changeBuiltDate(date: CalendarDate | null) {
    builtAt.onChange(date);
    builtAt.onBlur();
  }

  return (
    <>
      <SectionHeader title={t('items.state')} />
      <BuildStatePicker value={buildState.value} onChange={changeBuildState} />
      <ConditionField />
      <RowGroup>
        {(buildState.value !== 'sealed' || builtAt.value !== null) && (
          <DateRow
            icon="calendar-check"
            title={t('items.builtOn')}
            date={builtAt.value}
            onChange={changeBuiltDate}
          />
        )}
        <SwitchRow
          icon="book-open"
          title={t('items.instructions')}
          isOn={hasInstructions.value}
          onChange={hasInstructions.onChange}
        />
        <SwitchRow icon="box-open" title={t('items.box')} isOn={hasBox.value} onChange={hasBox.onChange} />
      </RowGroup>
      <SectionHeader title={t('items.editor.purchase')} />
      <RowGroup>
        <DateRow
          icon="calendar-day"
          title={t('items.boughtOn')}
          date={purchaseDate.value}
          onChange={purchaseDate.onChange}
        />
      </RowGroup>
      <AmountFields />
    </>
  );
}
