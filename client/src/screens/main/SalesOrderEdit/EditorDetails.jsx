import {useNavigation} from '@react-navigation/native';
import {getTodayKey, MAX_TEXT_LENGTH} from '@routebook/domain';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  DateSheet,
  ListRow,
  RowGroup,
  TextField,
  ThemedText,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {formatDate} from '../../../utils';
import {ClientDebtText} from './ClientDebtText';

/** The order's client and delivery date. */
export const EditorDetails = observer(function EditorDetails({
  editor,
  currency,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isDateSheetVisible, setIsDateSheetVisible] = useState(false);
  const {client, deliveryDate} = editor;
  const today = getTodayKey();
  const dateLabel = t('orderEntry.edit.deliveryDate');

  return (
    <>
      <RowGroup>
        <ListRow
          left={client && <Avatar name={client.name} />}
          title={client?.name ?? t('orderEntry.clientPicker.title')}
          onPress={() =>
            navigation.navigate(SCREENS.clientPicker, {isChanging: true})
          }>
          {client && <ClientDebtText client={client} currency={currency} />}
        </ListRow>
        <ListRow
          icon="truck-outline"
          tone="accent"
          title={deliveryDate ? formatDate(deliveryDate, 'weekday') : dateLabel}
          subtitle={
            deliveryDate ? dateLabel : t('orderEntry.edit.noDeliveryDate')
          }
          onPress={() => setIsDateSheetVisible(true)}>
          {deliveryDate && deliveryDate < today && (
            <ThemedText variant="captionStrong" color="warning">
              {t('orderEntry.edit.pastDeliveryDate')}
            </ThemedText>
          )}
        </ListRow>
      </RowGroup>
      <DateSheet
        isClearable
        isVisible={isDateSheetVisible}
        title={dateLabel}
        value={deliveryDate}
        minDate={today}
        onChange={date => editor.setDeliveryDate(date)}
        onClose={() => setIsDateSheetVisible(false)}
      />
    </>
  );
});

export const CommentField = observer(function CommentField({editor, style}) {
  const {t} = useTranslation();
  const label = t('orderEntry.edit.comment');
  return (
    <TextField
      multiline
      isLabelHidden
      icon="message-text-outline"
      label={label}
      placeholder={label}
      maxLength={MAX_TEXT_LENGTH}
      value={editor.comment}
      onChangeText={text => editor.setComment(text)}
      style={style}
    />
  );
});
