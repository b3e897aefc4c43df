import type {JSX} from 'react';
import {Calendar} from './Calendar';
import {Sheet} from './Sheet';

interface DateSheetProps {
  title: string;
  date: string;
  maxDate?: string;
  onSelect(date: string): void;
  onClose(): void;
}

/** Chooses one `YYYY-MM-DD` date, then closes. */
export function DateSheet({
  title,
  date,
  maxDate,
  onSelect,
  onClose,
}: DateSheetProps): JSX.Element {
  return (
    <Sheet title={title} maxWidth={440} onClose={onClose}>
      <Calendar
        range={{from: date, to: date}}
        initialDate={date}
        maxDate={maxDate}
        onDatePress={pressedDate => {
          onSelect(pressedDate);
          onClose();
        }}
      />
    </Sheet>
  );
}
