import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../../components';
import {getCellText} from '../../../services/spreadsheet/cells';
import {NO_HEADER} from '../../../services/spreadsheet/columns';
import {ENCODINGS} from '../../../services/spreadsheet/decodeText';
import {HEADER_SEARCH_ROW_COUNT} from '../../../services/spreadsheet/limits';
import {ChoiceRow} from './ChoiceRow';
import {shortenText} from './shortenText';

/** Lets the trader correct the guessed sheet, header row and encoding. */
export const LayoutChoices = observer(function LayoutChoices({mapping}) {
  const {t} = useTranslation();
  const {sheets, encoding} = mapping.spreadsheet;
  const headerOptions = mapping.sheet.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({number, cells}, index) => ({
      value: index,
      label: t('files.import.columns.row', {number}),
      description: shortenText(
        cells.map(getCellText).filter(Boolean).join(' · '),
      ),
    }));

  return (
    <RowGroup>
      {sheets.length > 1 && (
        <ChoiceRow
          title={t('files.import.columns.sheet')}
          valueColor="primary"
          options={sheets.map(({name}, index) => ({value: index, label: name}))}
          selectedValue={mapping.sheetIndex}
          onChange={sheetIndex => mapping.setSheet(sheetIndex)}
        />
      )}
      <ChoiceRow
        title={t('files.import.columns.headerRow')}
        valueColor="primary"
        options={[
          {value: NO_HEADER, label: t('files.import.columns.noHeader')},
          ...headerOptions,
        ]}
        selectedValue={mapping.headerIndex}
        onChange={headerIndex => mapping.setHeader(headerIndex)}
      />
      {encoding && (
        <ChoiceRow
          title={t('files.import.columns.encoding')}
          valueColor="primary"
          sheetSubtitle={t('files.import.columns.encodingHint')}
          options={ENCODINGS.map(value => ({
            value,
            label: t(`files.import.columns.encodings.${value}`),
          }))}
          selectedValue={encoding}
          onChange={value => mapping.setEncoding(value)}
        />
      )}
    </RowGroup>
  );
});
