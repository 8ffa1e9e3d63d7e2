import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {getErrorText} from '../../../utils';

export const SaveFailureBanner = observer(function SaveFailureBanner({writer}) {
  const {t} = useTranslation();
  return (
    writer.error && (
      <Banner
        tone="error"
        title={t('orderEntry.edit.saveFailed')}
        message={getErrorText(writer.error)}
        action={{
          label: t('common.actions.retry'),
          onPress: () => writer.save(),
        }}
      />
    )
  );
});
