import {planTargetsSchema, toQuantity} from '@routebook/domain';
import {useTranslation} from 'react-i18next';
import {BottomSheet, FormField, SubmitButton} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useStores} from '../../../hooks/useStores';
import {formatDate, formatDecimalInput} from '../../../utils';

function getDefaultValues({hasPlan, targetSum, targetVisits}) {
  return hasPlan
    ? {
        targetSum: formatDecimalInput(toQuantity(targetSum)),
        targetVisits: String(targetVisits),
      }
    : {targetSum: '', targetVisits: ''};
}

function PlanForm({member, month, currency, onSaved}) {
  const {t} = useTranslation();
  const {planStore} = useStores();
  const {control, submit} = useSchemaForm({
    schema: planTargetsSchema,
    defaultValues: getDefaultValues(member),
    async onSubmit(targets) {
      await planStore.savePlan({repId: member.user.id, month, ...targets});
      onSaved();
    },
  });
  const submission = useAsyncAction(submit);

  return (
    <>
      <FormField
        control={control}
        name="targetSum"
        kind="decimal"
        label={t('plans.form.targetSum')}
        hint={t('plans.form.targetSumHint')}
        suffix={currency}
      />
      <FormField
        control={control}
        name="targetVisits"
        kind="integer"
        label={t('plans.form.targetVisits')}
        hint={t('plans.form.targetVisitsHint')}
      />
      <SubmitButton label={t('plans.form.submit')} submission={submission} />
    </>
  );
}

export function PlanSheet({member, month, currency, isVisible, onClose}) {
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={member?.user.name}
      subtitle={formatDate(month, 'month')}>
      <PlanForm
        member={member}
        month={month}
        currency={currency}
        onSaved={onClose}
      />
    </BottomSheet>
  );
}
