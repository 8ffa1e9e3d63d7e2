import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup, SectionHeader, StepList} from '../../../components';
import {SCREENS} from '../../../constants';
import {useOrderActions} from '../../../hooks/useOrderActions';

/** Leads a new trader to the first order. */
export function FirstSteps({hasProducts, hasClients}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {startOrder} = useOrderActions();
  const getTexts = name => ({
    title: t(`today.firstSteps.${name}.title`),
    subtitle: t(`today.firstSteps.${name}.subtitle`),
  });

  return (
    <>
      <StepList
        {...getTexts('header')}
        steps={[
          {
            ...getTexts('product'),
            isDone: hasProducts,
            onPress: () => navigation.navigate(SCREENS.productEdit),
          },
          {
            ...getTexts('client'),
            isDone: hasClients,
            onPress: () => navigation.navigate(SCREENS.clientEdit),
          },
          {...getTexts('order'), isDone: false, onPress: () => startOrder()},
        ]}
      />
      <SectionHeader title={t('today.firstSteps.existingData')} />
      <RowGroup>
        <ListRow
          icon="table-arrow-left"
          tone="success"
          {...getTexts('import')}
          onPress={() =>
            navigation.navigate(SCREENS.import, {entity: 'products'})
          }
        />
        <ListRow
          icon="backup-restore"
          tone="accent"
          {...getTexts('restore')}
          onPress={() => navigation.navigate(SCREENS.restore)}
        />
      </RowGroup>
    </>
  );
}
