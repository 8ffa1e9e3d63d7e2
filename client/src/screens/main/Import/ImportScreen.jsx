import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenHeader} from '../../../components';
import {useStores} from '../../../hooks/useStores';
import {ColumnsStep} from './ColumnsStep';
import {FileStep} from './FileStep';
import {PreviewStep} from './PreviewStep';
import {ReportStep} from './ReportStep';
import {SavingStep} from './SavingStep';

const STEP_COMPONENTS = {
  file: FileStep,
  columns: ColumnsStep,
  preview: PreviewStep,
  saving: SavingStep,
  report: ReportStep,
};

/** `route.params.entity` is 'products' or 'clients'. */
export const ImportScreen = observer(function ImportScreen({route}) {
  const {t} = useTranslation();
  const {dataFileStore} = useStores();
  const [store] = useState(() =>
    dataFileStore.createImport(route.params.entity),
  );
  const Step = STEP_COMPONENTS[store.step];

  // Going back returns one step, and does nothing while the rows are saved.
  usePreventRemove(store.hasPreviousStep || store.step === 'saving', () =>
    store.goBack(),
  );

  return (
    <Step
      store={store}
      header={
        <ScreenHeader
          left={store.step === 'saving' ? false : undefined}
          title={t(`files.import.title.${store.entity}`)}
          subtitle={store.step === 'file' ? null : store.fileName}
        />
      }
    />
  );
});
