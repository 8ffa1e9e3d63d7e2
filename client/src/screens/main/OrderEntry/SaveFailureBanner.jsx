import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../../components';

export const SaveFailureBanner = observer(function SaveFailureBanner({writer}) {
  const {t} = useTranslation();
  return (
    <ErrorBanner
      title={t('orderEntry.edit.saveFailed')}
      error={writer.error}
      action={{label: t('common.actions.retry'), onPress: () => writer.save()}}
    />
  );
});
