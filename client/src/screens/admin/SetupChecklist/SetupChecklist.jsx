import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  IconTile,
  ListRow,
  ProgressBar,
  RowGroup,
  ThemedText,
} from '../../../components';
import {SCREENS, SPACING} from '../../../constants';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useStores} from '../../../hooks/useStores';

function SetupSteps({steps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const doneCount = steps.filter(step => step.isDone).length;
  const nextStep = steps.find(step => !step.isDone);

  return (
    <RowGroup isHighlighted>
      <View style={styles.header}>
        <ThemedText role="heading" variant="section">
          {t('admin.setup.title')}
        </ThemedText>
        <ProgressBar
          label={t('admin.setup.subtitle')}
          valueText={t('admin.setup.progress', {
            doneCount,
            stepCount: steps.length,
          })}
          percent={(100 * doneCount) / steps.length}
        />
      </View>
      {steps.map((step, index) => (
        <ListRow
          key={step.name}
          left={
            <IconTile
              isRound
              size={32}
              icon={step.isDone ? 'check' : undefined}
              text={index + 1}
              tone={step.isDone ? 'success' : 'primary'}
              isFilled={step === nextStep}
            />
          }
          title={t(`admin.setup.${step.name}`)}
          subtitle={t(
            step.isDone
              ? 'common.actions.done'
              : `admin.setup.hints.${step.name}`,
          )}
          onPress={
            step.isDone ? undefined : () => navigation.navigate(step.screen)
          }
        />
      ))}
    </RowGroup>
  );
}

/**
 * Leads a new company's admin through set-up, and tells others whom to ask.
 * Renders nothing once accounting is connected and someone can sell.
 */
export const SetupChecklist = observer(function SetupChecklist() {
  const {t} = useTranslation();
  const {adminStore, companyStore} = useStores();
  const {company, isAdmin, isFreeMode} = companyStore;
  const {data: setup} = useLiveQuery(
    useCallback(() => adminStore.getSetupState(), [adminStore]),
  );
  if (isFreeMode || !setup) {
    return null;
  }

  const isConnected = company.accounting.status !== 'notConfigured';
  if (isConnected && (setup.hasReps || setup.hasOrders)) {
    return null;
  }
  if (!isAdmin) {
    return (
      <Banner
        title={t(
          isConnected ? 'admin.setup.noReps' : 'admin.setup.noAccounting',
        )}
        message={
          setup.adminNames.length > 0
            ? t('admin.setup.askNamed', {names: setup.adminNames.join(', ')})
            : t('admin.setup.ask')
        }
      />
    );
  }
  return (
    <SetupSteps
      steps={[
        {name: 'connect', screen: SCREENS.accountingEdit, isDone: isConnected},
        {
          name: 'details',
          screen: SCREENS.companyEdit,
          isDone: Boolean(company.taxId || company.invoiceDetails),
        },
        {name: 'invite', screen: SCREENS.userInvite, isDone: setup.hasReps},
      ]}
    />
  );
});

const styles = StyleSheet.create({
  header: {gap: 2, paddingVertical: SPACING.md},
});
