import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {
  ListRow,
  RowGroup,
  ScreenContainer,
  ScreenHeader,
  SectionHeader,
  ThemedText,
} from '../../../components';
import {SCREENS} from '../../../constants';
import {useAdapters, useStores} from '../../../hooks/useStores';
import {useSyncRefresh} from '../../../hooks/useSyncRefresh';
import {AccountCard, FreeModeCard} from './AccountCard';
import {CompanySection} from './CompanySection';
import {DataSection} from './DataSection';
import {LanguageRow} from './LanguageRow';
import {CompanySignInRow, SignOutButton} from './SessionActions';
import {SyncCard} from './SyncCard';

export const SettingsScreen = observer(function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const {config} = useAdapters();
  const {companyStore} = useStores();
  const refresh = useSyncRefresh();
  const {isFreeMode} = companyStore;

  return (
    <ScreenContainer
      header={<ScreenHeader title={t('common.tabs.settings')} />}
      onRefresh={refresh}>
      {isFreeMode ? <FreeModeCard /> : <AccountCard />}
      {!isFreeMode && <SyncCard />}
      <CompanySection />
      {isFreeMode && <DataSection />}
      <SectionHeader title={t('settings.sections.app')} />
      <RowGroup>
        <LanguageRow />
        {isFreeMode ? (
          <CompanySignInRow />
        ) : (
          <ListRow
            icon="lock"
            tone="secondary"
            title={t('settings.password.title')}
            onPress={() => navigation.navigate(SCREENS.passwordChange)}
          />
        )}
      </RowGroup>
      {!isFreeMode && <SignOutButton />}
      <ThemedText variant="caption" color="secondary" align="center">
        {t('settings.version', {version: config.appVersion})}
      </ThemedText>
    </ScreenContainer>
  );
});
