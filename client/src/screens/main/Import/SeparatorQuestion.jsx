import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, ChipGroup, ThemedText} from '../../../components';
import {SPACING} from '../../../constants';
import {parseNumber} from '../../../services/spreadsheet/numbers';
import {formatDecimalInput} from '../../../utils';

/** Asks whether the ambiguous `text` of a column, such as "1,234", is a fraction. */
export function SeparatorQuestion({fieldName, text, separator, onChange}) {
  const {t} = useTranslation();
  const question = t('files.import.columns.ambiguous', {
    field: t(`files.fields.${fieldName}`),
    text,
  });
  const options = ['.', ','].map(value => {
    const number = String(Number(parseNumber(text, value)));
    const meaning = text.includes(value) ? 'decimals' : 'thousands';
    return {
      value,
      label: t(`files.import.columns.${meaning}`, {
        value: formatDecimalInput(number),
      }),
    };
  });

  return (
    <Card isHighlighted={!separator} style={styles.card}>
      <ThemedText variant="rowTitle">{question}</ThemedText>
      <ChipGroup
        isWrapping
        label={question}
        options={options}
        value={separator}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: SPACING.sm}});
