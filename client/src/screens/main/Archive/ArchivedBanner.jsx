import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';

/** Without `onRestore`, it was accounting that removed the record. */
export function ArchivedBanner({onRestore}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone="secondary"
      icon="archive-outline"
      title={t('archive.archived')}
      message={t(
        onRestore ? 'archive.archivedByUser' : 'archive.archivedByAccounting',
      )}
      action={onRestore && {label: t('archive.restore'), onPress: onRestore}}
    />
  );
}
