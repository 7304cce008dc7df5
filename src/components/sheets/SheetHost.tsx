import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { showToast } from '../../store/toastStore';

interface SheetEntry {
  key: number;
  element: ReactElement;
  isClosing: boolean;
}

interface SheetControls {
  isClosing: boolean;
  isTopmost: boolean;
  closeSheet: () => void;
  removeSheet: () => void;
}

const OpenSheetContext = createContext<((element: ReactElement) => void) | null>(null);
const IsSheetOpenContext = createContext(false);
const SheetControlsContext = createContext<SheetControls | null>(null);

/**
 * Returns the function that shows a sheet above the navigator and any open sheet. The element's props stay as
 * they were at that call, so a sheet keeps its own state and reads live data through hooks.
 */
export function useOpenSheet(): (element: ReactElement) => void {
  const openSheet = useContext(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet requires a SheetHost.');
  return openSheet;
}

/** For a screen that must pause while a sheet covers it. */
export function useIsSheetOpen(): boolean {
  return useContext(IsSheetOpenContext);
}

/** Returns the controls of the sheet that contains the calling component. */
export function useSheetControls(): SheetControls {
  const controls = useContext(SheetControlsContext);
  if (!controls) throw new Error('useSheetControls requires an element that was passed to openSheet.');
  return controls;
}

type UpdateEntries = (update: (entries: SheetEntry[]) => SheetEntry[]) => void;

function SheetLayer({
  entry,
  isTopmost,
  updateEntries,
}: {
  entry: SheetEntry;
  isTopmost: boolean;
  updateEntries: UpdateEntries;
}) {
  const { key, element, isClosing } = entry;
  const closeSheet = useCallback(() => {
    Keyboard.dismiss();
    updateEntries((entries) =>
      entries.map((other) => (other.key === key ? { ...other, isClosing: true } : other)),
    );
  }, [key, updateEntries]);
  const removeSheet = useCallback(
    () => updateEntries((entries) => entries.filter((other) => other.key !== key)),
    [key, updateEntries],
  );
  return (
    <View aria-hidden={!isTopmost} style={[StyleSheet.absoluteFill, isClosing && styles.closing]}>
      <SheetControlsContext value={{ isClosing, isTopmost, closeSheet, removeSheet }}>
        {element}
      </SheetControlsContext>
    </View>
  );
}

/** Sheets are views and not native modals, because iOS cannot present a modal while it dismisses another. */
export function SheetHost({ children }: PropsWithChildren) {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const nextKeyRef = useRef(0);
  const topmostEntry = entries.findLast(({ isClosing }) => !isClosing);

  const openSheet = useCallback((element: ReactElement) => {
    Keyboard.dismiss();
    showToast(null);
    const entry = { key: nextKeyRef.current++, element, isClosing: false };
    setEntries((previousEntries) => [...previousEntries, entry]);
  }, []);

  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={!!topmostEntry} collapsable={false} style={styles.content}>
        <IsSheetOpenContext value={!!topmostEntry}>{children}</IsSheetOpenContext>
      </View>
      {entries.map((entry) => (
        <SheetLayer
          key={entry.key}
          entry={entry}
          isTopmost={entry === topmostEntry}
          updateEntries={setEntries}
        />
      ))}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, closing: { pointerEvents: 'none' } });
