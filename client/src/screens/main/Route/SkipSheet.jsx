import {skipSchema} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {
  BottomSheet,
  ChipGroup,
  FormField,
  SubmitButton,
} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useStores} from '../../../hooks/useStores';

const COMMON_REASONS = ['closed', 'buyerAway', 'noNeed', 'noTime'];

function SkipForm({stop, onSkipped}) {
  const {t} = useTranslation();
  const {routeStore} = useStores();
  const {control, setValue, submit, watch} = useSchemaForm({
    schema: skipSchema,
    defaultValues: {skipReason: ''},
    async onSubmit({skipReason}) {
      await routeStore.skipStop(stop, skipReason);
      onSkipped();
    },
  });
  const submission = useAsyncAction(submit);
  const options = COMMON_REASONS.map(key => {
    const label = t(`route.skip.reasons.${key}`);
    return {value: label, label};
  });

  return (
    <>
      <ChipGroup
        isWrapping
        label={t('route.skip.commonReasons')}
        options={options}
        value={watch('skipReason')}
        onChange={reason =>
          setValue('skipReason', reason, {shouldValidate: true})
        }
      />
      <FormField
        control={control}
        name="skipReason"
        label={t('route.skip.reason')}
        hint={t('route.skip.hint')}
      />
      <SubmitButton label={t('route.skip.submit')} submission={submission} />
    </>
  );
}

export function SkipSheet({stop, isVisible, onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('route.skip.title')}
      subtitle={stop?.client.name}>
      <SkipForm stop={stop} onSkipped={onClose} />
    </BottomSheet>
  );
}
