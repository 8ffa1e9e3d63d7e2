import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDateRange} from '../../utils';
import {ActionButton} from '../ActionButton/ActionButton';
import {BottomSheet} from '../BottomSheet/BottomSheet';
import {ButtonRow} from '../ButtonRow/ButtonRow';
import {MonthCalendar} from '../MonthCalendar/MonthCalendar';
import {ThemedText} from '../ThemedText/ThemedText';

function RangeEditor({initialRange, onSubmit}) {
  const {t} = useTranslation();
  const [days, setDays] = useState(
    initialRange ? [initialRange.from, initialRange.to] : [],
  );
  const range = days.length > 0 ? {from: days[0], to: days.at(-1)} : null;

  return (
    <>
      <MonthCalendar
        {...range}
        onDayPress={day =>
          setDays(days.length === 1 ? [days[0], day].sort() : [day])
        }
      />
      <ThemedText color="secondary" align="center" aria-live="polite">
        {range ? formatDateRange(range) : t('common.dates.rangeHint')}
      </ThemedText>
      <ButtonRow>
        <ActionButton
          variant="neutral"
          label={t('common.actions.clear')}
          onPress={() => onSubmit(null)}
        />
        <ActionButton
          label={t('common.actions.apply')}
          isDisabled={!range}
          onPress={() => onSubmit(range)}
        />
      </ButtonRow>
    </>
  );
}

/** Picks `{from, to}` (inclusive, YYYY-MM-DD) or null, and closes. */
export function DateRangeSheet({value, onChange, onClose, ...sheetProps}) {
  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <RangeEditor
        initialRange={value}
        onSubmit={range => {
          onClose();
          return onChange(range);
        }}
      />
    </BottomSheet>
  );
}
