import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Banner,
  RowGroup,
  ScreenContainer,
  SectionHeader,
} from '../../../components';
import {IMPORT_FIELDS} from '../../../services/spreadsheet/importFields';
import {formatQuantity} from '../../../utils';
import {ChoiceRow} from './ChoiceRow';
import {LayoutChoices} from './LayoutChoices';
import {SeparatorQuestion} from './SeparatorQuestion';
import {shortenText} from './shortenText';

const FieldRow = observer(function FieldRow({mapping, fieldName}) {
  const {t} = useTranslation();
  const fieldLabel = t(`files.fields.${fieldName}`);
  const isRequired = fieldName === 'name';
  const columnOptions = mapping.availableColumns.map(column => ({
    value: column.index,
    label:
      shortenText(column.header) || t('files.import.columns.column', column),
    description:
      column.sample &&
      t('files.import.columns.sample', {
        sample: shortenText(column.sample),
      }),
  }));
  const noColumnOption = {
    value: null,
    label: t(
      `files.import.columns.${isRequired ? 'chooseColumn' : 'notImported'}`,
    ),
  };
  const option =
    columnOptions.find(({value}) => value === mapping.columns[fieldName]) ??
    noColumnOption;
  const noColumnColor = isRequired ? 'error' : 'secondary';

  return (
    <ChoiceRow
      title={fieldLabel}
      subtitle={option.description}
      value={option.label}
      valueColor={option.value === null ? noColumnColor : 'primary'}
      sheetTitle={t('files.import.columns.sheetTitle', {field: fieldLabel})}
      options={isRequired ? columnOptions : [noColumnOption, ...columnOptions]}
      selectedValue={option.value}
      onChange={columnIndex => mapping.setColumn(fieldName, columnIndex)}
    />
  );
});

export const ColumnsStep = observer(function ColumnsStep({store, header}) {
  const {t} = useTranslation();
  const {mapping} = store;
  const rowCount = mapping.table.rows.length;
  return (
    <ScreenContainer
      header={header}
      footer={
        <ActionButton
          label={t('files.import.columns.next')}
          isDisabled={!mapping.isComplete}
          onPress={() => store.createPreview()}
        />
      }>
      {!mapping.hasNameColumn && (
        <Banner
          tone="warning"
          message={t('files.import.columns.nameRequired')}
        />
      )}
      {mapping.ambiguousColumns.map(({fieldName, text}) => (
        <SeparatorQuestion
          key={fieldName}
          fieldName={fieldName}
          text={text}
          separator={mapping.chosenSeparators[fieldName]}
          onChange={separator => mapping.setSeparator(fieldName, separator)}
        />
      ))}
      <SectionHeader
        title={t('files.import.columns.title')}
        caption={t('files.import.columns.rowCount', {
          count: rowCount,
          value: formatQuantity(rowCount),
        })}
      />
      <RowGroup>
        {Object.keys(IMPORT_FIELDS[store.entity]).map(fieldName => (
          <FieldRow key={fieldName} mapping={mapping} fieldName={fieldName} />
        ))}
      </RowGroup>
      <SectionHeader title={t('files.import.columns.fileTitle')} />
      <LayoutChoices mapping={mapping} />
    </ScreenContainer>
  );
});
