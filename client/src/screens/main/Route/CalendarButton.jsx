import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DateSheet, IconButton} from '../../../components';

export function CalendarButton({date, selectDate}) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="calendar-month-outline"
        label={t('route.chooseDay')}
        onPress={() => setIsVisible(true)}
      />
      <DateSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('route.chooseDay')}
        value={date}
        onChange={selectDate}
      />
    </>
  );
}
