import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { classifyCode, normalizeBarcode } from '../../domain/barcode';
import type { CatalogMinifig } from '../../domain/catalog';
import { RESCAN_DELAY_MS } from '../../domain/frameFilter';
import type { NumberRejection, ScanResult, SetMatch } from '../../domain/scanResult';
import { useAppContext } from '../../hooks/useAppContext';
import { useReportFailure } from '../../hooks/useAsyncAction';
import { lookupSetNumber } from '../../services/scan/lookupSetNumber';
import { resolveScannedCode } from '../../services/scan/resolveScannedCode';
import { showToast } from '../../store/toastStore';
import { useOpenSheet } from '../sheets/SheetHost';
import { BarcodePairingSheet } from './BarcodePairingSheet';
import { LookupNotice, type LookupFailure } from './LookupNotice';
import { MinifigPickerSheet } from './MinifigPickerSheet';
import { SetPickerSheet } from './SetPickerSheet';

interface CodeLookupHandlers {
  onSet: (match: SetMatch) => void | Promise<void>;
  /** `isPicked` is false when the code itself identified the figure. */
  onMinifig: (minifig: CatalogMinifig, isPicked: boolean) => void | Promise<void>;
  onLocationLabel: (locationId: string) => void | Promise<void>;
  /** Offers "Add by hand" for a number that the catalog lacks. */
  onAddCustomSet?: (setNum: string) => void;
  /** Runs when a code or number gives no single result at once, so that the previous result can be cleared. */
  onUnresolved?: () => void;
}

/**
 * Turns a scanned code or a typed number into one set, figure or location. It opens the pickers and the pairing
 * sheet when needed. Render `notice` below the scanner.
 */
export function useCodeLookup({
  onSet,
  onMinifig,
  onLocationLabel,
  onAddCustomSet,
  onUnresolved,
}: CodeLookupHandlers) {
  const { t } = useTranslation();
  const context = useAppContext();
  const openSheet = useOpenSheet();
  const reportError = useReportFailure('common.errors.actionFailed');
  const [failure, setFailure] = useState<LookupFailure | null>(null);
  const lastMatchRef = useRef<{ time: number; figNum?: string } | null>(null);

  /** A box carries several codes side by side. Those that follow a match at once must not replace it. */
  function isAdjacentCode(result: ScanResult): boolean {
    const lastMatch = lastMatchRef.current;
    if (!lastMatch || Math.abs(context.getCurrentTime().getTime() - lastMatch.time) >= RESCAN_DELAY_MS)
      return false;
    if (result.kind === 'unknown') return result.codeType !== 'barcode';
    return (
      result.kind === 'minifigs' &&
      result.minifigs.length > 1 &&
      result.minifigs.some(({ figNum }) => figNum === lastMatch.figNum)
    );
  }

  function confirmMatch(figNum?: string) {
    lastMatchRef.current = { time: context.getCurrentTime().getTime(), figNum };
    context.haptics.playFeedback('success');
  }

  function reportUnresolved(newFailure: LookupFailure | null = null) {
    context.haptics.playFeedback(newFailure ? 'warning' : 'selection');
    setFailure(newFailure);
    onUnresolved?.();
  }

  const runHandler = (result: void | Promise<void>) => void Promise.resolve(result).catch(reportError);

  async function selectSet(sets: SetMatch[], reason: 'variants' | 'sharedBarcode') {
    if (sets[0] && sets.length === 1) {
      confirmMatch();
      return onSet(sets[0]);
    }
    reportUnresolved();
    openSheet(<SetPickerSheet sets={sets} reason={reason} onSelect={(match) => runHandler(onSet(match))} />);
  }

  async function selectMinifig(minifigs: CatalogMinifig[]) {
    if (minifigs[0] && minifigs.length === 1) {
      confirmMatch(minifigs[0].figNum);
      return onMinifig(minifigs[0], false);
    }
    reportUnresolved();
    openSheet(
      <MinifigPickerSheet minifigs={minifigs} onSelect={(minifig) => runHandler(onMinifig(minifig, true))} />,
    );
  }

  function requestPairing(barcode: string) {
    function handlePaired() {
      showToast({ message: t('add.pairing.saved') });
      void handleCode(barcode);
    }
    reportUnresolved();
    openSheet(
      <BarcodePairingSheet barcode={barcode} onPaired={handlePaired} onAddCustomSet={onAddCustomSet} />,
    );
  }

  async function processCode(code: string) {
    const result = await resolveScannedCode(context, code);
    if (isAdjacentCode(result)) return;
    setFailure(null);
    if (result.kind === 'sets') return selectSet(result.sets, 'sharedBarcode');
    if (result.kind === 'minifigs') return selectMinifig(result.minifigs);
    if (result.kind === 'locationLabel') return onLocationLabel(result.locationId);
    if (result.codeType === 'barcode') return requestPairing(normalizeBarcode(code));
    reportUnresolved({ kind: result.codeType });
  }

  async function processNumber(input: string): Promise<NumberRejection | null> {
    const result = await lookupSetNumber(context, input);
    setFailure(null);
    if (result.kind === 'rejected') return result.reason;
    if (result.kind === 'sets') await selectSet(result.sets, 'variants');
    // The digits under a barcode can be typed when the camera cannot read it.
    else if (classifyCode(input) === 'barcode') await processCode(input);
    else reportUnresolved(result);
    return null;
  }

  function handleCode(code: string): Promise<void> {
    return processCode(code).catch(reportError);
  }

  function handleNumber(input: string): Promise<NumberRejection | null> {
    return processNumber(input).catch((error: unknown) => {
      reportError(error);
      return null;
    });
  }

  function addCustomSet(setNum: string) {
    setFailure(null);
    onAddCustomSet?.(setNum);
  }

  return {
    handleCode,
    handleNumber,
    notice: failure && <LookupNotice failure={failure} onAddCustomSet={onAddCustomSet && addCustomSet} />,
    clearNotice: () => setFailure(null),
  };
}
