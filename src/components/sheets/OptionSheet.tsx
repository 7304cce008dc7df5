import { RowGroup } from '../Card';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from './Sheet';
import { useSheetControls } from './SheetHost';

export interface SheetOption extends ListRowProps {
  onPress: () => void;
}

interface OptionSheetProps {
  title: string;
  subtitle?: string;
  /** A menu of actions, or a single choice when the options have `isSelected`. */
  options: readonly SheetOption[];
}

export function OptionSheet({ title, subtitle, options }: OptionSheetProps) {
  const { closeSheet } = useSheetControls();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <RowGroup>
        {options.map((option, index) => (
          <ListRow
            key={index}
            {...option}
            onPress={() => {
              closeSheet();
              option.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
