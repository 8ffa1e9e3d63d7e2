import {useTranslation} from 'react-i18next';
import {getErrorText} from '../../utils';
import {EmptyListView} from '../EmptyListView/EmptyListView';

export function ErrorView({error, onRetry, ...viewProps}) {
  const {t} = useTranslation();
  return (
    <EmptyListView
      icon="alert-circle-outline"
      tone="error"
      title={t('common.states.errorTitle')}
      message={getErrorText(error)}
      action={
        onRetry && {
          label: t('common.actions.retry'),
          icon: 'refresh',
          onPress: onRetry,
        }
      }
      {...viewProps}
    />
  );
}
