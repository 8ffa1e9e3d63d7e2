import {useTranslation} from 'react-i18next';
import {ActionButton} from '../ActionButton/ActionButton';
import {BottomSheet} from '../BottomSheet/BottomSheet';
import {MonthCalendar} from '../MonthCalendar/MonthCalendar';

/** Picks one YYYY-MM-DD date and closes. If `isClearable`, it may pick null. */
export function DateSheet({
  value,
  onChange,
  minDate,
  isClearable = false,
  onClose,
  ...sheetProps
}) {
  const {t} = useTranslation();

  function selectDate(dateKey) {
    onClose();
    return onChange(dateKey);
  }

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <MonthCalendar
        from={value}
        minDate={minDate}

        onDayPress={selectDate}
      />
      {isClearable && value ? (
        <ActionButton
          variant="neutral"
          label={t('common.actions.clear')}
          onPress={() => selectDate(null)}
        />
      ) : null}
    </BottomSheet>
  );
}
