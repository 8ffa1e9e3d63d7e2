import {useTranslation} from 'react-i18next';
import {ListRow, PagedList, SectionHeader} from '../../../components';
import {shortenText} from './shortenText';

function SkippedRow({rowNumber, name, cause, fieldName, text, firstRowNumber}) {
  const {t} = useTranslation();
  const rowLabel = t('files.import.skipped.row', {number: rowNumber});
  const causeText = t(`files.import.skipped.causes.${cause}`, {
    firstRowNumber,
    text,
  });
  return (
    <ListRow
      title={name ? `${rowLabel} · ${shortenText(name)}` : rowLabel}
      subtitle={
        fieldName
          ? t('files.import.skipped.cell', {
              field: t(`files.fields.${fieldName}`),
              text: shortenText(text),
              cause: causeText,
            })
          : causeText
      }
    />
  );
}

/** Scrolls `children`, then every skipped row with its number and cause. */
export function SkippedRowList({skippedRows, children}) {
  const {t} = useTranslation();
  return (
    <PagedList
      query={{items: skippedRows}}
      keyExtractor={({rowNumber}) => String(rowNumber)}
      renderItem={({item}) => <SkippedRow {...item} />}
      header={
        <>
          {children}
          {skippedRows.length > 0 && (
            <SectionHeader title={t('files.import.skipped.title')} />
          )}
        </>
      }
    />
  );
}
